import { StyleSheet } from 'react-native';
import { color, radius, size, space } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_TONES = { filled: 'lantern', outlined: 'text', plain: 'link' };

/** `kind` is `filled` (one a screen), `outlined` or `plain`. While `busy` it spins and ignores taps. */
export function Button({ label, icon, kind = 'filled', tone, small, busy, disabled, style, ...props }) {
  const accent = tone ?? DEFAULT_TONES[kind];
  const ink = kind === 'filled' ? 'page' : accent;
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        kind === 'filled' ? { backgroundColor: color[accent] } : styles[kind],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <Spinner size={18} tone={ink} aria-hidden />
      ) : (
        icon && <Icon icon={icon} size={small ? 16 : 18} tone={ink} />
      )}
      <Text variant={small ? 'labelStrong' : 'strong'} tone={ink} centred shrink>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.m, gap: 6 },
  outlined: { borderWidth: 1, borderColor: color.outline },
  plain: { paddingHorizontal: space.s },
  disabled: { opacity: 0.45 },
});
