import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Field, fieldBox } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a field, and opens a sheet or a picker. `arrow={null}` removes its chevron. */
export function PickerField({ value, placeholder, icon, arrow = ChevronDown, invalid, disabled, onPress, ...field }) {
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}, ${value || placeholder}`}
        disabled={disabled}
        style={[fieldBox.box, Boolean(invalid || field.error) && fieldBox.invalid]}
        onPress={onPress}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        <Text tone={value && !disabled ? 'text' : 'secondary'} fill>
          {value || placeholder}
        </Text>
        {arrow && <Icon icon={arrow} size={18} tone="secondary" />}
      </Touchable>
    </Field>
  );
}
