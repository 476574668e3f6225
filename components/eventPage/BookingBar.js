import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { explain } from '../../lib/i18n/explain';
import { size } from '../../lib/theme/tokens';
import { whyNotBookable } from '../../lib/tickets/booking';
import { liveTickets } from '../../lib/tickets/orderState';
import { useStoredOrders } from '../../lib/tickets/storedTickets';
import { usePaymentsClosed } from '../../lib/payments/useProviders';
import { useStartBooking } from '../../lib/tickets/useStartBooking';
import { toTab } from '../../navigation/toTab';
import { SeatsLeft } from '../events/SeatsLeft';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function Offer({ event, onSale = true }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.offer}>
      <Text variant="label" tone="secondary">
        <Text variant="bigFigure">{useFormat().price(event.priceCents)}</Text>
        {onSale && event.priceCents > 0 && ` ${t('event.perPerson')}`}
      </Text>
      {onSale && <SeatsLeft event={event} />}
    </Column>
  );
}

function Going({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useStoredOrders()?.filter((order) => order.event.id === event.id && liveTickets(order).length > 0);
  const open = () =>
    orders?.length === 1
      ? navigation.navigate('Ticket', { orderId: orders[0].id })
      : navigation.dispatch(toTab('Tickets'));
  return (
    <>
      <Row style={styles.offer}>
        <Icon icon={CircleCheck} tone="good" />
        <Text variant="strong" tone="good" shrink>
          {t('event.going')}
        </Text>
      </Row>
      <Button icon={QrCode} label={t('event.myTicket')} style={styles.action} onPress={open} />
    </>
  );
}

/** The price, the seats left and the one action, or the reason there is none. */
export function BookingBar({ event, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start, starting } = useStartBooking(event.id);
  const paymentsClosed = usePaymentsClosed() && event.priceCents > 0;
  const refusal = whyNotBookable(event) ?? (paymentsClosed ? 'payments_closed' : null);

  function action() {
    if (isOwn) {
      const manage = () => navigation.navigate('ManageEvent', { eventId: event.id }, { pop: true });
      return <Button label={t('event.manage')} style={styles.action} onPress={manage} />;
    }
    if (!refusal) {
      return (
        <Button
          label={t(event.priceCents ? 'event.buy' : 'event.book')}
          busy={starting}
          style={styles.action}
          onPress={start}
        />
      );
    }
    return (
      <Row style={styles.offer}>
        <Icon icon={Info} size={18} tone="waiting" />
        <Text variant="labelStrong" tone="waiting" shrink>
          {explain(refusal)}
        </Text>
      </Row>
    );
  }

  return (
    <Row spread gap="l" style={styles.bar}>
      {event.holdsTicket && !refusal?.startsWith('event_') ? (
        <Going event={event} />
      ) : (
        <>
          <Offer event={event} onSale={!refusal || refusal === 'own_event'} />
          {action()}
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.control },
  offer: { flexShrink: 1, minWidth: 80 },
  action: { flexGrow: 1, minWidth: 116, maxWidth: 190 },
});
