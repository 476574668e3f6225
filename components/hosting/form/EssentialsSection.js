import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useThemes } from '../../../lib/events/useThemes';
import { useFormat } from '../../../lib/format/useFormat';
import { themeChanges } from '../../../lib/hosting/formValues';
import { changeFields } from '../../../lib/hosting/useEventForm';
import { useFormField } from '../../../lib/hosting/useFormField';
import { CATEGORIES } from '../../../supabase/functions/_shared/rules/categories';
import { EVENT_LIMITS } from '../../../supabase/functions/_shared/rules/eventFields';
import { ChoiceList } from '../../ui/ChoiceList';
import { FormTextField } from '../../ui/FormTextField';
import { PickerField } from '../../ui/PickerField';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { FieldPair } from './FieldPair';
import { ThemeSheet } from './ThemeSheet';

// A phone's field grows with its text by itself.
const GROWING = Platform.select({ web: { maxHeight: 320, fieldSizing: 'content' } });

function ThemeField() {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useFormContext();
  const [picking, setPicking] = useState(false);
  const { value, error } = useFormField('themeId');
  const theme = useThemes().data?.find(({ id }) => id === value);

  function pick(picked) {
    changeFields(form, themeChanges(form.getValues(), theme, picked));
    setPicking(false);
  }

  return (
    <>
      <PickerField
        label={t('hosting.essentials.theme')}
        value={theme && format.themeName(theme)}
        placeholder={t('hosting.form.choose')}
        error={error}
        onPress={() => setPicking(true)}
      />
      <ThemeSheet visible={picking} themeId={value} onPick={pick} onClose={() => setPicking(false)} />
    </>
  );
}

function CategoryField() {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { value, error, set } = useFormField('category');
  const label = t('hosting.essentials.category');
  const options = CATEGORIES.map((category) => ({ value: category, label: t(`common.categories.${category}`) }));

  function pick(category) {
    set(category);
    setPicking(false);
  }

  return (
    <>
      <PickerField
        label={label}
        value={value && t(`common.categories.${value}`)}
        placeholder={t('hosting.form.choose')}
        error={error}
        onPress={() => setPicking(true)}
      />
      <Sheet title={label} visible={picking} onClose={() => setPicking(false)}>
        <ChoiceList label={label} options={options} value={value} onChange={pick} />
      </Sheet>
    </>
  );
}

export function EssentialsSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.essentials' });
  return (
    <Section title={t('heading')}>
      <FormTextField name="title" label={t('title')} placeholder={t('titleExample')} limit={EVENT_LIMITS.title.max} />
      <FieldPair widths={[150, 150]}>
        <ThemeField />
        <CategoryField />
      </FieldPair>
      <FormTextField
        name="description"
        label={t('description')}
        placeholder={t('descriptionExample')}
        limit={EVENT_LIMITS.description}
        multiline
        inputStyle={GROWING}
      />
    </Section>
  );
}
