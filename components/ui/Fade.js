import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { color } from '../../lib/theme/tokens';

const SHADES = [color.clear, color.smoke, color.page];
const STOPS = [0, 0.6, 1];
const QUICK_STOPS = [0, 0.45, 1];

/**
 * A gradient from transparent to the page colour, at the bottom of its parent. Without `height` it fills the parent.
 * `quick` makes it opaque sooner, so that text over it has enough contrast on any image.
 */
export function Fade({ height, quick }) {
  // Not `height: '100%'`: on iOS and Android, that excludes the parent's padding.
  const sizeStyle = height ? { height } : { top: 0 };
  return <LinearGradient colors={SHADES} locations={quick ? QUICK_STOPS : STOPS} style={[styles.fade, sizeStyle]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
});
