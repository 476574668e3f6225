import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../../lib/theme/tokens';
import { useIsNarrow } from './frame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RIM = 3;

/**
 * A pill that switches between views. `options` are `{ value, label, icon? }`.
 * A `compact` one words only the way out, and nothing on a narrow phone.
 */
export function Segments({ label, options, value, compact, onChange, style }) {
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.pill, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const wordless = compact && (chosen || isNarrow);
        const tone = chosen ? 'text' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            hitSlop={{ top: space.xs, bottom: space.xs }}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} size={15} tone={tone} />}
            {!wordless && (
              <Text variant="labelStrong" tone={tone} centred shrink>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    padding: RIM,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.chip,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  chosen: { backgroundColor: color.hairline },
});
