import { Text as NativeText } from 'react-native';
import { color, type } from '../../lib/theme/tokens';

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

/** `variant` is a key of the `type` tokens and `tone` one of `color`. Serif text is a heading unless given a role. */
export function Text({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const level = !props.role && HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: color[tone] }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
