import { StyleSheet } from 'react-native';
import { color, space } from '../../lib/theme/tokens';
import { useBottomEdge } from './frame';
import { Column } from './Layout';

/** The strip under a screen or a sheet that holds its main action. */
export function PinnedBar({ gutter = space.page, children }) {
  return (
    <Column gap="s" style={[styles.bar, { paddingHorizontal: gutter, paddingBottom: useBottomEdge() }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.m, borderTopWidth: 1, borderColor: color.hairline, backgroundColor: color.card },
});
