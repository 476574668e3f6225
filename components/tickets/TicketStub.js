import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { fullAddress } from '../../lib/events/address';
import { useFormat } from '../../lib/format/useFormat';
import { color, radius, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { useIsNarrow } from '../ui/frame';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Notch } from './Notch';
import { TicketCode } from './TicketCode';

const Entry = ({ label, style, children }) => (
  <Column style={style}>
    <Text variant="caps" tone="secondaryOnLight">
      {label}
    </Text>
    <Text variant="strong" tone="page">
      {children}
    </Text>
  </Column>
);

const Perforation = () => (
  <View style={styles.perforation}>
    <Svg aria-hidden width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={color.secondary} strokeWidth={2} strokeDasharray="5 4" />
    </Svg>
    <Notch size={24} style={styles.leftNotch} />
    <Notch size={24} style={styles.rightNotch} />
  </View>
);

function Withdrawn({ order, ticket }) {
  const { t } = useTranslation();
  const reason = ticket.status === 'void' ? 'cancelled' : 'returned';
  return (
    <Column centred gap="xs" style={styles.withdrawn}>
      <Icon icon={Ban} size={40} tone="secondaryOnLight" />
      <Text variant="heading" tone="page" centred>
        {t('tickets.noLongerValid')}
      </Text>
      <Text tone="secondaryOnLight" centred>
        {t(`tickets.why.${reason}${order.amountCents ? 'Paid' : 'Free'}`)}
      </Text>
    </Column>
  );
}

export function TicketStub({ order, ticket, width }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'tickets' });
  const format = useFormat();
  const { event } = order;
  const price = format.price(order.amountCents / order.quantity);
  return (
    <View style={[styles.stub, { width }]}>
      {!useIsNarrow() && <EventCover full event={event} style={styles.cover} />}
      <Column gap="s" style={styles.words}>
        <Text variant="heading" tone="page">
          {event.title}
        </Text>
        <Row top wrap spread>
          <Entry label={t('date')} style={styles.shrink}>
            {format.start(event)}
          </Entry>
          <Entry label={t('holder')} style={styles.shrink}>
            {order.holderName}
          </Entry>
        </Row>
        <Entry label={event.venue?.name ?? t('place')}>{event.venue ? fullAddress(event) : event.city}</Entry>
      </Column>
      <Perforation />
      <Column centred gap="xs" style={styles.foot}>
        {ticket.code ? <TicketCode ticket={ticket} /> : <Withdrawn order={order} ticket={ticket} />}
        {ticket.status === 'used' && (
          <Tag tone="good" icon={Check} label={t('checkedIn', { when: format.moment(ticket.checkedInAt) })} />
        )}
        <Text variant="label" tone="secondaryOnLight" centred>
          {[
            t('serial', { serial: ticket.serial }),
            price,
            event.organiser.name && t('by', { name: event.organiser.name }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  stub: { borderRadius: radius.large, overflow: 'hidden', backgroundColor: color.text },
  cover: { height: 104 },
  words: { paddingHorizontal: space.xl, paddingVertical: space.l },
  shrink: { flexShrink: 1 },
  perforation: { paddingHorizontal: space.xl },
  leftNotch: { left: 0, top: 1 },
  rightNotch: { right: 0, top: 1 },
  foot: { padding: space.l, paddingTop: space.xs },
  withdrawn: { paddingVertical: space.section },
});
