import { StyleSheet, View } from 'react-native';
import { mapColor } from '../../lib/theme/tokens';
import { onDemand } from '../ui/onDemand';

const MapCanvas = onDemand(() => import('./MapCanvas'));

/**
 * A dark map that shows `area`, and moves again whenever that object changes.
 * - `markers` are `{ id, point, view, label?, centred?, raised?, onPress?, onDrag? }`. A `view` stands on its point,
 *   unless `centred`.
 * - `onMove(area)` is called once it has settled, at first too. `onPress(point)` is a tap beside any marker.
 * - A `still` map is a picture.
 */
export function MapView({ style, ...props }) {
  return (
    <View aria-hidden={props.still} style={[styles.ground, props.still && styles.still, style]}>
      <MapCanvas {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: mapColor.land, overflow: 'hidden' },
  still: { pointerEvents: 'none' },
});
