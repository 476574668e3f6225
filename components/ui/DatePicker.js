import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ClockGrid } from './ClockGrid';
import { ErrorState } from './ErrorState';
import { onDemand } from './onDemand';
import { Sheet } from './Sheet';

const MonthCalendar = onDemand(() => import('./MonthCalendar'), ErrorState);

const thenClose = (onPick, onClose) => (value) => {
  onPick(value);
  onClose();
};

/** Days are written YYYY-MM-DD. */
export function DatePicker({ title, visible, value, min, onPick, onClose }) {
  const { t } = useTranslation();
  const month = (
    <View style={styles.month}>
      <MonthCalendar value={value} min={min} onPick={thenClose(onPick, onClose)} />
    </View>
  );
  // The calendar's years are a FlatList, which a phone does not allow inside the sheet's scrolling part.
  const content = Platform.OS === 'web' ? { children: month } : { top: month };
  return <Sheet title={title ?? t('common.picker.date')} visible={visible} onClose={onClose} {...content} />;
}

/** Times are written HH:MM. */
export function TimePicker({ title, visible, value, onPick, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('common.picker.time')} visible={visible} onClose={onClose}>
      <ClockGrid value={value} onPick={thenClose(onPick, onClose)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { height: 420, width: '100%', maxWidth: 400, alignSelf: 'center' } });
