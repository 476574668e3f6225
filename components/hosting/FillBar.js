import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';

export function FillBar({ label, share, tone = 'lantern' }) {
  const percent = Math.ceil(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: color.hairline, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
