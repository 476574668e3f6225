import { color, size } from '../../lib/theme/tokens';

const STYLE = { height: size.touch, margin: 0, accentColor: color.link, cursor: 'pointer' };

// The library's own web slider ignores the keyboard.
export const Slider = ({ label, reading, value, max, onChange }) => (
  <input
    type="range"
    aria-label={label}
    aria-valuetext={reading}
    value={value}
    max={max}
    style={STYLE}
    onChange={({ target }) => onChange(target.valueAsNumber)}
  />
);
