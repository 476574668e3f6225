import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme/tokens';

/** Children one under another. `gap` is a key of the `space` tokens; `fill` takes the room left in a Row. */
export function Column({ gap, fill, centred, style, ...props }) {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, centred && styles.centred, style]} {...props} />;
}

/** Children side by side. `spread` pushes them apart, and `wrap` lets them take another line. */
export function Row({ gap = 's', fill, spread, wrap, top, style, ...props }) {
  const options = [fill && styles.fill, spread && styles.spread, wrap && styles.wrap, top && styles.top];
  return <View style={[styles.row, { gap: space[gap] }, options, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
