import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Scanner } from '../../components/door/Scanner';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { isPassing } from '../../lib/AppError';
import { useDoor } from '../../lib/door/useDoor';

export default function ScannerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const door = useDoor(eventId);
  // A covered screen stays mounted, and must neither film nor admit anyone.
  const focused = useIsFocused();

  // Only a refusal closes the scanner. It opens without waiting for the event, which a poor network may delay.
  if (door.error && !isPassing(door.error)) {
    return (
      <Screen title={t('door.scanner.title')} leave="close">
        <ErrorState query={door} />
      </Screen>
    );
  }
  return (
    <Screen title={t('door.scanner.title')} header={false} bleed scroll={false}>
      {focused && (
        <Scanner
          eventId={eventId}
          door={door.data}
          onAttendees={() => navigation.navigate('Attendees', { eventId }, { pop: true })}
        />
      )}
    </Screen>
  );
}
