import { useTranslation } from 'react-i18next';
import { statusOf } from '../../lib/events/eventState';
import { useFormat } from '../../lib/format/useFormat';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FillBar } from './FillBar';

/** An event's fill bar, with "34 / 40 sold" under it and `children` opposite. */
export function SeatsSold({ event, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.figures' });
  const format = useFormat();
  const { sold, capacity, priceCents } = event;
  return (
    <Column gap="s">
      <FillBar
        label={t('fill')}
        share={sold / capacity}
        tone={statusOf(event) === 'published' ? 'lantern' : 'outline'}
      />
      <Row spread wrap gap="xs">
        <Text variant="label" tone="secondary">
          <Text variant="labelStrong">{format.number(sold)}</Text>{' '}
          {t(priceCents > 0 ? 'soldOutOf' : 'bookedOutOf', { capacity: format.number(capacity) })}
        </Text>
        <Text variant="label" tone="secondary">
          {children}
        </Text>
      </Row>
    </Column>
  );
}
