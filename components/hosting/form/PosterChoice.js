import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../../lib/theme/tokens';
import { EventCover } from '../../events/EventCover';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

/** A poster as one option among several, with `children` under it. */
export function PosterChoice({ poster, chosen, style, children, ...props }) {
  return (
    <Touchable role="radio" aria-checked={chosen} style={[styles.choice, style]} {...props}>
      <View style={[styles.frame, chosen && styles.chosen]}>
        <EventCover event={{ poster }} style={styles.poster} />
        {chosen && (
          <View style={styles.tick}>
            <Icon icon={Check} size={12} tone="page" />
          </View>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { borderRadius: radius.control },
  frame: { padding: 2, borderWidth: 2, borderColor: color.clear, borderRadius: radius.control },
  chosen: { borderColor: color.link },
  poster: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.tag },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: color.link,
  },
});
