import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { Fade } from '../ui/Fade';
import { EventCover } from './EventCover';

/** A cover that melts into the page. What follows it overlaps its foot. */
export const Banner = ({ event, style }) => (
  <View style={[styles.banner, style]}>
    <EventCover full event={event} style={styles.cover} />
    <Fade height="42%" />
  </View>
);

const styles = StyleSheet.create({
  banner: { marginBottom: -space.xxl },
  cover: { width: '100%', aspectRatio: 1.4, maxHeight: 360 },
});
