import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../lib/format/useFormat';
import { BLANK_SEARCH } from '../../../lib/search/criteria';
import { useCounts } from '../../../lib/search/useResults';
import { changeSearch, useRequest } from '../../../lib/search/useSearch';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { AgeFilter, BudgetFilter, CategoryFilter, ThemeFilter } from './ChoiceFilters';
import { WhenFilter } from './WhenFilter';
import { WhereFilter } from './WhereFilter';

/** Changes stay a draft until the button, which says how many events they give. */
export function FilterSheet({ search, visible, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.filters' });
  const format = useFormat();
  const [changes, setChanges] = useState({});
  const draft = { ...search, ...changes };
  const counts = useCounts(useRequest(draft), visible).data;
  const filter = { draft, counts, onChange: (change) => setChanges((others) => ({ ...others, ...change })) };

  function close() {
    setChanges({});
    onClose();
  }

  function apply() {
    changeSearch(changes);
    close();
  }

  const reset = () => setChanges({ ...BLANK_SEARCH, text: search.text });
  const show = counts ? t('show', { count: counts.total, shown: format.cappedCount(counts.total) }) : t('apply');
  return (
    <Sheet
      tall
      title={t('title')}
      visible={visible}
      onClose={close}
      action={<Button kind="plain" label={t('reset')} onPress={reset} />}
      footer={<Button label={show} onPress={apply} />}
    >
      <WhenFilter {...filter} />
      <WhereFilter {...filter} />
      <BudgetFilter {...filter} />
      <AgeFilter {...filter} />
      <CategoryFilter {...filter} />
      <ThemeFilter {...filter} />
      <RowGroup>
        <SwitchRow
          title={t('bookable')}
          detail={t('bookableDetail')}
          value={draft.bookable}
          onChange={(bookable) => filter.onChange({ bookable })}
        />
      </RowGroup>
    </Sheet>
  );
}
