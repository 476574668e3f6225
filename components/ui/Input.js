import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { color, size, space, type } from '../../lib/theme/tokens';
import { fieldBox } from './Field';
import { Icon } from './Icon';

/** The box in which people type. `label` names it to screen readers; `trailing` is drawn at its end. */
export function Input({ label, icon, trailing, invalid, onFocus, onBlur, style, inputStyle, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox.box, focused && fieldBox.focused, invalid && fieldBox.invalid, style]}>
      {icon && <Icon icon={icon} tone="secondary" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={color.secondary}
        // Android paints this behind selected text as it is, where iOS thins it.
        selectionColor={Platform.OS === 'android' ? color.secondaryOnLight : color.link}
        selectionHandleColor={color.link}
        cursorColor={color.link}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    color: color.text,
    fontFamily: type.body.fontFamily,
    // Safari zooms the page when a field is any smaller.
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.m, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
});
