import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOn } from '../../lib/events/eventState';
import { useFormat } from '../../lib/format/useFormat';
import { color, space } from '../../lib/theme/tokens';
import { isUpcoming, liveTickets } from '../../lib/tickets/orderState';
import { EventCover } from '../events/EventCover';
import { StatusTag } from '../events/EventTags';
import { Card } from '../ui/Card';
import { useIsNarrow } from '../ui/frame';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Notch } from './Notch';

function OrderTag({ order }) {
  const { t } = useTranslation();
  if (order.status === 'pending') return <Tag tone="waiting" label={t('tickets.awaitingPayment')} />;
  if (!isOn(order.event)) return <StatusTag event={order.event} />;
  return (
    liveTickets(order).length === 0 && <Tag label={t(order.amountCents ? 'tickets.refunded' : 'tickets.returned')} />
  );
}

/** An order as a ticket seen from the side, whose stub is light for as long as it opens a door. */
export function OrderCard({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { event } = order;
  const isPending = order.status === 'pending';
  const usable = isUpcoming(order) && !isPending;
  const ink = usable ? 'page' : 'secondary';
  const open = () =>
    isPending
      ? navigation.navigate('Checkout', { eventId: event.id })
      : navigation.navigate('Ticket', { orderId: order.id });
  return (
    <Card role="link" padding={null} gap={null} style={styles.card} onPress={open}>
      <EventCover event={event} style={[{ width: useIsNarrow() ? 56 : 92 }, !isUpcoming(order) && styles.greyed]} />
      <Column fill style={styles.words}>
        <Text variant="label" tone={usable ? 'lantern' : 'secondary'}>
          {format.friendlyStart(event)}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <Row wrap>
          <Text variant="label" tone="secondary" shrink>
            {event.city}
          </Text>
          <OrderTag order={order} />
        </Row>
      </Column>
      <View style={[styles.stub, usable && styles.light]}>
        <Icon icon={QrCode} size={28} tone={ink} />
        <Text variant="small" tone={ink} maxFontSizeMultiplier={1.2} centred>
          {t('tickets.count', { count: liveTickets(order).length || order.quantity })}
        </Text>
        <Notch size={14} style={styles.topNotch} />
        <Notch size={14} style={styles.bottomNotch} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 108, flexDirection: 'row' },
  greyed: { opacity: 0.35 },
  words: { padding: space.m, gap: 2, justifyContent: 'center' },
  stub: { width: 68, gap: space.xs, alignItems: 'center', justifyContent: 'center', backgroundColor: color.nested },
  light: { backgroundColor: color.text },
  topNotch: { left: 0, top: 0 },
  bottomNotch: { left: 0, bottom: 0 },
});
