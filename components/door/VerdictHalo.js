import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';

const RINGS = [
  { scale: 1, backgroundColor: color.text, opacity: 0.16 },
  { scale: 0.79, backgroundColor: color.text, opacity: 0.2 },
  { scale: 0.58, backgroundColor: color.page },
];

/** The verdict's sign in its rings of light, as large as the words leave room for. */
export function VerdictHalo({ Glyph, tone }) {
  const [side, setSide] = useState(0);
  return (
    <View aria-hidden style={styles.room} onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.height)}>
      {RINGS.map(({ scale, ...fill }) => (
        <View key={scale} style={[styles.layer, fill, { width: side * scale, height: side * scale }]} />
      ))}
      <View style={styles.layer}>
        <Glyph size={side * 0.33} color={color[tone]} strokeWidth={2.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 88, maxHeight: 280, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', borderRadius: radius.round },
});
