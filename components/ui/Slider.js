import NativeSlider from '@react-native-community/slider';
import { color, size } from '../../lib/theme/tokens';

/** Picks a whole number from 0 to `max`. `reading` says what the current one means. */
export const Slider = ({ label, reading, value, max, onChange }) => (
  <NativeSlider
    accessibilityLabel={label}
    accessibilityValue={{ text: reading }}
    value={value}
    maximumValue={max}
    step={1}
    tapToSeek
    minimumTrackTintColor={color.link}
    maximumTrackTintColor={color.outline}
    thumbTintColor={color.text}
    style={{ height: size.touch }}
    onValueChange={onChange}
  />
);
