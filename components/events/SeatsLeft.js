import { useTranslation } from 'react-i18next';
import { hasFewSeats } from '../../lib/events/eventState';
import { seatsOpen } from '../../lib/tickets/booking';
import { Text } from '../ui/Text';

export function SeatsLeft({ event }) {
  const { t } = useTranslation();
  const few = hasFewSeats(event);
  return (
    <Text variant={few ? 'labelStrong' : 'label'} tone={few ? 'waiting' : 'secondary'}>
      {t(few ? 'cards.fewSeats' : 'event.seatsLeft', { count: seatsOpen(event) })}
    </Text>
  );
}
