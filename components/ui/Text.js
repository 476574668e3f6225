import { Text as NativeText, StyleSheet } from 'react-native';
import { color, type } from '../../lib/theme/tokens';

// French sets a space before ? ! : ; % € and inside guillemets, where a line must not break.
const typeset = (text) => text.replace(/ (?=[?!:;%€»])|(«) /g, '$1\u00a0');

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

/**
 * `variant` is a key of the `type` tokens and `tone` one of `color`. Serif text is a heading unless given a role.
 * In a Row, `shrink` lets it wrap and `fill` also gives it the spare room.
 */
export function Text({ variant = 'body', tone = 'text', centred, shrink, fill, style, children, ...props }) {
  const level = !props.role && HEADING_LEVELS[variant];
  const options = [centred && styles.centred, shrink && styles.shrink, fill && styles.fill];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[variants[variant], { color: color[tone] }, options, style]}
      {...props}
    >
      {typeof children === 'string' ? typeset(children) : children}
    </NativeText>
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  shrink: { flexShrink: 1 },
  fill: { flex: 1 },
});
