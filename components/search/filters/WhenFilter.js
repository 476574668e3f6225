import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../lib/format/useFormat';
import { loosened, PERIODS } from '../../../lib/search/criteria';
import { dayOf, deviceWall } from '../../../supabase/functions/_shared/rules/wallTime';
import { Chip } from '../../ui/Chip';
import { DatePicker } from '../../ui/DatePicker';
import { Row } from '../../ui/Layout';
import { PickerField } from '../../ui/PickerField';
import { FilterGroup } from './FilterGroup';

const ANY_DATE = loosened('dates');

export function WhenFilter({ draft, counts, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.filters' });
  const format = useFormat();
  const [picker, setPicker] = useState({ edge: 'from', open: false });
  const hasDates = Boolean(draft.from || draft.to);
  const pick = (edge) => setPicker({ edge, open: true });

  function setEdge(day) {
    if (picker.edge === 'to') onChange({ to: day });
    else onChange({ when: null, from: day, to: draft.to > day ? draft.to : day });
  }

  return (
    <FilterGroup title={t('when')}>
      <Row wrap>
        {PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(period)}
            count={counts && format.cappedCount(counts.when[period])}
            selected={draft.when === period}
            onPress={() => onChange({ ...ANY_DATE, when: draft.when === period ? null : period })}
          />
        ))}
        <Chip
          icon={CalendarDays}
          label={t('dates')}
          selected={hasDates}
          onPress={() => (hasDates ? onChange(ANY_DATE) : pick('from'))}
        />
      </Row>
      {hasDates && (
        <Row top>
          {['from', 'to'].map((edge) => (
            <PickerField
              key={edge}
              label={t(edge)}
              value={draft[edge] && format.day(draft[edge])}
              placeholder={t('noLimit')}
              arrow={null}
              style={styles.half}
              onPress={() => pick(edge)}
            />
          ))}
        </Row>
      )}
      <DatePicker
        visible={picker.open}
        value={draft[picker.edge]}
        min={(picker.edge === 'to' && draft.from) || dayOf(deviceWall())}
        onPick={setEdge}
        onClose={() => setPicker({ ...picker, open: false })}
      />
    </FilterGroup>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
