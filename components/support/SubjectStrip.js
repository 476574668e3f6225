import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { EventStrip } from '../events/EventStrip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The event or the ticket that a conversation is about. */
export function SubjectStrip({ subject: { event, ticket }, arrow = ChevronRight, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support.subject' });
  const kind = (
    <Text variant="caps" tone="secondary">
      {ticket ? t(`ticket.${ticket.status}`, { serial: ticket.serial }) : t('event')}
    </Text>
  );
  return (
    <EventStrip
      event={event}
      above={kind}
      trailing={<Icon icon={arrow} size={18} tone="secondary" />}
      onPress={onPress}
    />
  );
}
