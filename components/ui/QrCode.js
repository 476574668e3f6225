import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { color, radius, space } from '../../lib/theme/tokens';

/** Dark on light, with the blank margin that scanners need. `size` includes that margin. */
export const QrCode = ({ value, size, label }) => (
  <View accessible role="img" aria-label={label} style={styles.paper}>
    <QRCode value={value} size={size - 2 * space.l} color={color.page} backgroundColor={color.text} />
  </View>
);

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', padding: space.l, borderRadius: radius.card, backgroundColor: color.text },
});
