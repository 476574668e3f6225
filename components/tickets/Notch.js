import { View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';

const HOLE = { position: 'absolute', borderRadius: radius.round, backgroundColor: color.page };

/** A hole punched in a ticket's edge, centred on the corner that `style` names. */
export const Notch = ({ size, style }) => (
  <View style={[HOLE, { width: size, height: size, margin: -size / 2 }, style]} />
);
