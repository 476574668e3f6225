import { color } from '../../lib/theme/tokens';

const rigid = { flexShrink: 0 };

/** Draws a Lucide icon in a colour of the theme. Icons only decorate: the control around one carries the label. */
export function Icon({ icon: Glyph, size = 20, tone = 'text', filled }) {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color[tone]}
      fill={filled ? color[tone] : 'none'}
      strokeWidth={size < 16 ? 2.2 : 1.8}
      style={rigid}
    />
  );
}
