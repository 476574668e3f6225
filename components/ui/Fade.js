import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { color } from '../../lib/theme/tokens';

const SHADES = [color.clear, color.smoke, color.page];
const STOPS = [0, 0.55, 1];

/** Melts the bottom of a picture into the page, so that text on it is legible whatever the picture. */
export const Fade = ({ height = '50%' }) => (
  <LinearGradient colors={SHADES} locations={STOPS} style={[styles.fade, { height }]} />
);

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
});
