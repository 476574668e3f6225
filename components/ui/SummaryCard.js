import { StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** An entry of an inbox or a queue: a picture, a title, a detail, its tags as `children`, and the instant `at`. */
export function SummaryCard({ leading, title, detail, emphasised, at, children, ...card }) {
  const format = useFormat();
  return (
    <Card padding="m" aria-current={card.selected} style={styles.card} {...card}>
      {leading}
      <Column fill gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant={emphasised ? 'labelStrong' : 'label'} tone={emphasised ? 'text' : 'secondary'} numberOfLines={2}>
          {detail}
        </Text>
        <Row>
          <Row fill wrap gap="xs">
            {children}
          </Row>
          {Boolean(at) && (
            <Text variant="label" tone="secondary">
              {format.briefMoment(at)}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
