import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { holderName, formatTicketLine } from '../../lib/door/wording';
import { useFormat } from '../../lib/format/useFormat';
import { explain } from '../../lib/i18n/explain';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RefundPanel } from './RefundPanel';
import { StatusTag, VerifiedTag } from './TicketTags';
import { UnbarPanel } from './UnbarPanel';

/** One ticket and what its organiser can do with it. `desk` comes from `useCheckIn`. */
export function AttendeeSheet({ visible, eventId, ticket, refundsOpen, desk, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.attendees' });
  const format = useFormat();
  const busy = desk.isBusy(ticket);
  const isLive = ['valid', 'used'].includes(ticket.status);
  const thenClose = (action) => () => action(ticket, { onSuccess: onClose });
  return (
    <Sheet visible={visible} title={holderName(ticket)} onClose={onClose}>
      <Row gap="m">
        <Avatar person={ticket.holder} size={64} />
        <Column fill gap="xs">
          <Text variant="strong">{`${formatTicketLine(ticket)} · ${format.price(ticket.priceCents)}`}</Text>
          <Row wrap gap="xs">
            <StatusTag ticket={ticket} />
            <VerifiedTag holder={ticket.holder} />
          </Row>
        </Column>
      </Row>
      {ticket.status === 'valid' && (
        <Button icon={Check} label={t('letIn')} busy={busy} onPress={thenClose(desk.checkIn)} />
      )}
      {ticket.status === 'used' && (
        <Button kind="outlined" icon={Undo2} label={t('undo')} busy={busy} onPress={thenClose(desk.undo)} />
      )}
      {ticket.isHolderBarred && <UnbarPanel eventId={eventId} ticket={ticket} onUnbarred={onClose} />}
      {isLive && refundsOpen && <RefundPanel eventId={eventId} ticket={ticket} onRefunded={onClose} />}
      {isLive && !refundsOpen && <Notice message={explain('refunds_closed')} />}
    </Sheet>
  );
}
