import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { coverSource } from '../../lib/events/covers';
import { color, radius } from '../../lib/theme/tokens';

/** An event's photo or poster. `square` makes it a rounded thumbnail of that size; `full` loads the large file. */
export function EventCover({ event, square, full, style }) {
  return (
    <Image
      source={coverSource(event, full ? 'full' : 'card')}
      placeholder={full ? coverSource(event, 'card') : undefined}
      placeholderContentFit="cover"
      recyclingKey={event.coverPath ?? event.poster}
      accessibilityLabel=""
      style={[styles.cover, square && { width: square, height: square, borderRadius: radius.control }, style]}
    />
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: color.nested } });
