import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';

export const PosterFan = () => (
  <View style={styles.fan}>
    <EventCover event={{ poster: 'music-1' }} style={[styles.poster, styles.left]} />
    <EventCover event={{ poster: 'outdoors-1' }} style={[styles.poster, styles.right]} />
    <EventCover event={{ poster: 'dinners-1' }} style={styles.poster} />
  </View>
);

const leaning = (side) => ({
  position: 'absolute',
  transform: [{ translateX: side * 78 }, { translateY: 6 }, { rotate: `${side * 9}deg` }, { scale: 0.8 }],
});

const styles = StyleSheet.create({
  fan: { alignItems: 'center', marginTop: space.s },
  poster: { width: 152, height: 114, borderRadius: radius.card, borderWidth: 3, borderColor: color.page },
  left: leaning(-1),
  right: leaning(1),
});
