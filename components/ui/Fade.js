import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { color } from '../../lib/theme/tokens';

const SHADES = [color.clear, color.smoke, color.page];
const STOPS = [0, 0.6, 1];
const QUICK_STOPS = [0, 0.45, 1];

/** Melts the bottom of a picture into the page. A `quick` one darkens soon enough to carry text on any picture. */
export const Fade = ({ height = '50%', quick }) => (
  <LinearGradient colors={SHADES} locations={quick ? QUICK_STOPS : STOPS} style={[styles.fade, { height }]} />
);

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
});
