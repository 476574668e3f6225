import { TouchableRipple } from 'react-native-paper';
import { color } from '../../lib/theme/tokens';

/** The base of every control: it shows that it was pressed, and has a role. `label` defaults to the text inside. */
export function Touchable({ label, role = 'button', disabled, children, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      rippleColor={color.ripple}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
