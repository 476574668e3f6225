import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormat } from '../../lib/format/useFormat';
import { space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { SeatsLeft } from '../events/SeatsLeft';
import { Card } from '../ui/Card';
import { useIsNarrow } from '../ui/frame';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const useWords = () => useTranslation(undefined, { keyPrefix: 'tickets.checkout' }).t;

const Line = ({ icon, tone = 'secondary', children }) => (
  <Row top>
    <Icon icon={icon} size={17} tone={tone} />
    <Text variant="label" tone="secondary" shrink>
      {children}
    </Text>
  </Row>
);

export function EventSummary({ event }) {
  const format = useFormat();
  return (
    <Card padding={null} gap={null}>
      {!useIsNarrow() && <EventCover full event={event} style={styles.cover} />}
      <Column gap="xs" style={styles.words}>
        <Text variant="heading">{event.title}</Text>
        <Line icon={CalendarDays}>{format.start(event)}</Line>
        <Line icon={MapPin}>{[event.venue?.name, event.city].filter(Boolean).join(', ')}</Line>
      </Column>
    </Card>
  );
}

export function QuantityStepper({ event, quantity, max, locked, onChange }) {
  const t = useWords();

  function changeQuantity(newQuantity) {
    onChange(newQuantity);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(String(newQuantity));
  }

  return (
    <Card>
      <Row spread wrap>
        <Column>
          <Text variant="strong">{t('quantity')}</Text>
          <SeatsLeft event={event} />
        </Column>
        <Row gap="xs">
          <IconButton
            kind="outlined"
            icon={Minus}
            label={t('fewer')}
            disabled={locked || quantity <= 1}
            onPress={() => changeQuantity(quantity - 1)}
          />
          <Text variant="bigFigure" role="status" centred style={styles.quantity}>
            {quantity}
          </Text>
          <IconButton
            kind="outlined"
            icon={Plus}
            label={t('more')}
            disabled={locked || quantity >= max}
            onPress={() => changeQuantity(quantity + 1)}
          />
        </Row>
      </Row>
    </Card>
  );
}

export function Total({ priceCents, quantity }) {
  const t = useWords();
  const format = useFormat();
  const total = format.price(priceCents * quantity);
  return (
    <Card>
      <Row spread>
        <Text tone="secondary">{t('line', { count: quantity, price: format.money(priceCents) })}</Text>
        <Text>{total}</Text>
      </Row>
      <Divider bold />
      <Row spread>
        <Column fill>
          <Text variant="readingStrong">{t('total')}</Text>
          <Text variant="label" tone="secondary">
            {t('noFees')}
          </Text>
        </Column>
        <Text variant="bigFigure">{total}</Text>
      </Row>
    </Card>
  );
}

export function Terms({ event }) {
  const t = useWords();
  const isPaid = event.priceCents > 0;
  return (
    <Column gap="s">
      <Line icon={QrCode} tone="good">
        {t(isPaid ? 'ticketsOnPayment' : 'ticketsAtOnce')}
      </Line>
      <Line icon={Undo2} tone="good">
        {t(isPaid ? 'refundIfCancelled' : 'returnAnyTime')}
      </Line>
      {isPaid && <Line icon={Info}>{t('noWithdrawal')}</Line>}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.3, maxHeight: 200 },
  words: { padding: space.l, paddingTop: space.m },
  quantity: { minWidth: 32 },
});
