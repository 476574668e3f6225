import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../lib/theme/tokens';
import { Touchable } from './Touchable';

/** An outlined surface, which is a button when given `onPress`. `padding` and `gap` are keys of `space`, or null. */
export function Card({ padding = 'l', gap = 'm', selected, style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  const spacing = { padding: space[padding], gap: space[gap] };
  return <Surface style={[styles.card, spacing, selected && styles.selected, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.hairline,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  selected: { backgroundColor: color.nested, borderColor: color.link },
});
