import { StyleSheet, View } from 'react-native';
import { color, radius, size } from '../../lib/theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

/** A round button. `kind` is `card`, `smoked` (over a picture), `outlined`, `filled` or `plain`; `field` is square, to sit beside one. */
export function IconButton({ icon, label, kind = 'card', tone, filled, count, busy, disabled, style, ...props }) {
  const ink = tone ?? (kind === 'filled' ? 'page' : 'text');
  return (
    <View style={[disabled && styles.disabled, style]}>
      <Touchable label={label} disabled={disabled || busy} style={[styles.button, styles[kind]]} {...props}>
        {busy ? <Spinner size={18} tone={ink} aria-hidden /> : <Icon icon={icon} tone={ink} filled={filled} />}
      </Touchable>
      <CountBadge count={count} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: color.card, borderWidth: 1, borderColor: color.hairline },
  smoked: { backgroundColor: color.smoke },
  outlined: { borderWidth: 1, borderColor: color.outline },
  field: {
    width: size.control,
    height: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  filled: { backgroundColor: color.lantern },
  disabled: { opacity: 0.45 },
  count: { position: 'absolute', top: -4, right: -4 },
});
