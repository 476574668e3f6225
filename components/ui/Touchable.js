import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { color } from '../../lib/theme/tokens';

// The keys that a browser's user expects of each role, and that react-native-web does not answer.
const MISSING_KEYS = Platform.select({ web: { link: 'Enter', checkbox: ' ', radio: ' ', tab: ' ' }, default: {} });

const pressOn = (key) => (event) => {
  if (event.key !== key) return;
  event.preventDefault();
  event.currentTarget.click();
};

/** The base of every control: it shows that it was pressed, and has a role. `label` defaults to the text inside. */
export function Touchable({ label, role = 'button', disabled, children, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      rippleColor={color.ripple}
      {...(role in MISSING_KEYS && { onKeyDown: pressOn(MISSING_KEYS[role]) })}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
