import { useIsFocused } from '@react-navigation/native';
import { useFormat } from '../../lib/format/useFormat';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** `total` is undefined until the first results load. */
export function ResultCount({ total }) {
  const format = useFormat();
  const isFocused = useIsFocused();
  const label = total === undefined ? null : format.eventCount(total);
  useAnnouncement(isFocused ? label : null);
  return (
    <Text variant="labelStrong" role="status">
      {label}
    </Text>
  );
}
