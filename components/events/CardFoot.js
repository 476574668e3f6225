import { StyleSheet } from 'react-native';
import { statusOf } from '../../lib/events/eventState';
import { useFormat } from '../../lib/format/useFormat';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Price } from './Price';

/** A card's last line: town, `children` such as tags, and price. */
export function CardFoot({ event, children }) {
  return (
    <Row style={styles.foot}>
      <Row fill wrap style={styles.facts}>
        <Text variant="label" tone="secondary" shrink>
          {useFormat().place(event)}
        </Text>
        {children}
      </Row>
      {['published', 'draft'].includes(statusOf(event)) && <Price cents={event.priceCents} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: { alignItems: 'flex-end' },
  facts: { minHeight: 22, columnGap: 6, rowGap: 2 },
});
