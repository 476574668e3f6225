import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { color, mapColor, radius, size, space } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const PIN_HEIGHT = size.touch;

function Pin({ tone, style, children }) {
  const fill = { backgroundColor: color[tone] };
  return (
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.tip, fill]} />
      <View style={[styles.head, fill, style]}>{children}</View>
    </View>
  );
}

const PinText = (props) => <Text variant="labelStrong" tone="page" allowFontScaling={false} {...props} />;

export const PricePin = ({ price, selected }) => (
  <Pin tone={selected ? 'lantern' : 'text'}>
    <PinText>{price}</PinText>
  </Pin>
);

export const VenuePin = () => (
  <Pin tone="lantern" style={styles.round}>
    <Icon icon={MapPin} tone="page" />
  </Pin>
);

export const CountBubble = ({ count, selected }) => (
  <View collapsable={false} style={styles.halo}>
    <View style={[styles.bubble, selected && styles.selected]}>
      <PinText>{count}</PinText>
    </View>
  </View>
);

const disc = { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  pin: { height: PIN_HEIGHT, paddingBottom: 6, alignItems: 'center', justifyContent: 'flex-end' },
  head: { ...disc, height: 30, paddingHorizontal: 10 },
  round: { width: 38, height: 38, paddingHorizontal: 0 },
  tip: { position: 'absolute', bottom: 2, width: 10, height: 10, transform: [{ rotate: '45deg' }] },
  halo: { ...disc, padding: 5, backgroundColor: mapColor.halo },
  bubble: { ...disc, minWidth: 34, height: 34, paddingHorizontal: space.s, backgroundColor: color.link },
  selected: { backgroundColor: color.lantern },
});
