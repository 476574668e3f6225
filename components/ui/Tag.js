import { StyleSheet, View } from 'react-native';
import { color, radius, space, tint } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status in a word or two. `smoked` puts it on a dark plate, to stay legible over a picture; `wordless` leaves its icon. */
export function Tag({ label, icon, tone = 'secondary', smoked, wordless, style }) {
  return (
    <View
      {...(wordless && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.tag, smoked ? styles.smoked : { backgroundColor: tint[tone] }, style]}
    >
      {icon && <Icon icon={icon} size={smoked || wordless ? 14 : 12} tone={tone} />}
      {!wordless && (
        <Text variant={smoked ? 'labelStrong' : 'small'} tone={smoked ? 'text' : tone} shrink>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  smoked: { backgroundColor: color.smoke, paddingHorizontal: space.s },
});
