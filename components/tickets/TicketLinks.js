import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { isUpcoming } from '../../lib/tickets/orderState';
import { useReturnTicket } from '../../lib/tickets/useTicketActions';
import { Practicalities } from '../eventPage/Practicalities';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';

export function TicketLinks({ order, ticket }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'tickets' });
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const giveBack = useReturnTicket(ticket, order.amountCents / order.quantity);
  return (
    <>
      {isUpcoming(order) && (
        <Card padding="m">
          <Practicalities event={order.event} />
        </Card>
      )}
      <RowGroup>
        <LinkRow icon={PartyPopper} title={t('seeEvent')} onPress={() => openEvent(order.event)} />
        <LinkRow
          icon={MessagesSquare}
          tone="link"
          title={t('getHelp')}
          onPress={() => navigation.navigate('NewSupportThread', { orderId: order.id })}
        />
        {ticket.returnable && (
          <LinkRow
            icon={Undo2}
            tone="bad"
            title={t('return.label')}
            arrow={null}
            disabled={giveBack.isPending}
            onPress={() => giveBack.mutate()}
          />
        )}
      </RowGroup>
    </>
  );
}
