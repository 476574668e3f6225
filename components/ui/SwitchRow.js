import { Switch } from 'react-native-paper';
import { color } from '../../lib/theme/tokens';
import { IconRow } from './IconRow';
import { groupedRow } from './LinkRow';

const track = { false: color.outline, true: color.link };

export function SwitchRow({ value, onChange, disabled, ...row }) {
  return (
    <IconRow style={groupedRow} {...row}>
      <Switch
        // A phone's Switch ignores `aria-label`.
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={color.text}
        thumbColor={color.text}
        activeThumbColor={color.text}
        trackColor={track}
        ios_backgroundColor={track.false}
      />
    </IconRow>
  );
}
