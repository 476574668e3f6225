import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { space } from '../../lib/theme/tokens';
import { Chip } from '../ui/Chip';
import { useGutter } from '../ui/frame';
import { Column } from '../ui/Layout';
import { SearchInput } from '../ui/SearchInput';

const STATUSES = [null, 'valid', 'used', 'refunded'];

export function AttendeeFilters({ typed, status, counts, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.attendees' });
  const format = useFormat();
  const gutter = useGutter();
  const offered = STATUSES.filter((option) => option !== 'refunded' || status === option || counts?.refunded > 0);
  return (
    <Column gap="xs">
      <SearchInput
        label={t('search')}
        value={typed}
        style={{ marginHorizontal: gutter }}
        onChangeText={(text) => onChange({ typed: text })}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('show')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
      >
        {offered.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`filters.${option ?? 'all'}`)}
            count={counts && format.number(counts[option ?? 'all'])}
            selected={option === status}
            onPress={() => onChange({ status: option })}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.s, paddingVertical: space.s } });
