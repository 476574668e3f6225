import { useTranslation } from 'react-i18next';
import { useThemes } from '../../../lib/events/useThemes';
import { useFormat } from '../../../lib/format/useFormat';
import { AGE_BANDS, BUDGETS_CENTS } from '../../../lib/search/criteria';
import { CATEGORIES } from '../../../supabase/functions/_shared/rules/categories';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { FilterGroup, StepSlider } from './FilterGroup';

/** At most one of `options`, each `[value, label]`. A second tap lets it go. */
const OneOrNone = ({ title, options, value, onChange }) => (
  <FilterGroup title={title}>
    <Row wrap>
      {options.map(([option, label]) => (
        <Chip
          key={option}
          label={label}
          selected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </Row>
  </FilterGroup>
);

export function BudgetFilter({ draft: { maxPriceCents: cents }, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t('discovery.filters.budget');
  const [free, noLimit] = [t('common.free'), t('discovery.filters.noLimit')];
  const reading = { 0: free, null: noLimit }[cents] ?? t('discovery.none.upTo', { limit: format.money(cents) });
  return (
    <FilterGroup title={title} reading={reading}>
      <StepSlider
        label={title}
        reading={reading}
        steps={BUDGETS_CENTS}
        value={cents}
        ends={[free, noLimit]}
        onChange={(maxPriceCents) => onChange({ maxPriceCents })}
      />
    </FilterGroup>
  );
}

export function AgeFilter({ draft, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.filters' });
  const bands = Object.keys(AGE_BANDS).map((band) => [band, t(`bands.${band}`)]);
  return (
    <OneOrNone
      title={t('age')}
      options={[[null, t('anyAge')], ...bands]}
      value={draft.ageBand}
      onChange={(ageBand) => onChange({ ageBand })}
    />
  );
}

export function CategoryFilter({ draft: { categories }, counts, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toggled = (tapped) => CATEGORIES.filter((category) => categories.includes(category) !== (category === tapped));
  return (
    <FilterGroup title={t('discovery.filters.categories')}>
      <Row wrap>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            count={counts && format.cappedCount(counts.categories[category])}
            selected={categories.includes(category)}
            onPress={() => onChange({ categories: toggled(category) })}
          />
        ))}
      </Row>
    </FilterGroup>
  );
}

export function ThemeFilter({ draft, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const themes = useThemes().data?.map((theme) => [theme.id, format.themeName(theme)]);
  if (!themes) return null;
  return (
    <OneOrNone
      title={t('discovery.filters.theme')}
      options={themes}
      value={draft.themeId}
      onChange={(themeId) => onChange({ themeId })}
    />
  );
}
