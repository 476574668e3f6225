import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** A named number on a tile. Several share a wrapping Row. */
export function Figure({ label, value, tone }) {
  return (
    <Card padding="m" gap={null} style={styles.tile}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="bigFigure" tone={tone}>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
