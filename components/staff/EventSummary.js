import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { useFormat } from '../../lib/format/useFormat';
import { useIsDesk } from '../../lib/staff/useConsoleNavigation';
import { radius, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EventStanding, FlagTag } from './tags';

const Fact = ({ icon, children }) => (
  <Row>
    <Icon icon={icon} size={16} tone="secondary" />
    <Text tone="secondary" selectable fill>
      {children}
    </Text>
  </Row>
);

const Half = (figure) => (
  <Column fill>
    <Figure {...figure} />
  </Column>
);

/** The top of an event's file: what it is, and what it has sold. */
export function EventSummary({ event }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.event' });
  const format = useFormat();
  const isDesk = useIsDesk();
  const openEvent = useOpenEvent();
  return (
    <>
      <View style={[styles.top, isDesk && styles.sideBySide]}>
        <EventCover event={event} full style={[styles.cover, isDesk && styles.deskCover]} />
        <Column gap="xs" fill={isDesk}>
          <Row>
            <Row fill wrap gap="xs">
              <EventStanding event={event} />
              {event.reports.open?.flagged && <FlagTag />}
            </Row>
            <Button
              kind="plain"
              small
              icon={ArrowUpRight}
              label={t('viewPage')}
              style={styles.link}
              onPress={() => openEvent(event)}
            />
          </Row>
          <Text variant="title" aria-level={2}>
            {event.title}
          </Text>
          <Fact
            icon={CalendarDays}
          >{`${format.start(event)} · ${t('ages', { min: event.ageMin, max: event.ageMax })}`}</Fact>
          <Fact icon={MapPin}>{[event.venue?.name, event.venue?.address, event.city].filter(Boolean).join(', ')}</Fact>
        </Column>
      </View>
      <Row wrap>
        <Row style={styles.pair}>
          <Half label={t('price')} value={format.price(event.priceCents)} />
          <Half label={t('sold')} value={`${format.number(event.soldCount)} / ${format.number(event.capacity)}`} />
        </Row>
        <Row style={styles.pair}>
          <Half label={t('gross')} value={format.money(event.grossCents)} />
          <Half label={t('net')} value={format.money(event.netCents)} />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.l },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  cover: { height: 132, borderRadius: radius.card },
  deskCover: { width: 184 },
  link: { marginVertical: -space.s, marginRight: -space.s },
  pair: { flexGrow: 1, flexBasis: 260 },
});
