import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { areaAround } from '../../lib/map/areas';
import { radius } from '../../lib/theme/tokens';
import { MapView } from './MapView';
import { VenuePin } from './Pins';

const RADIUS_KM = 2.5;

const framing = (point) => ({ point, area: areaAround(point, RADIUS_KM) });

/** A pin to drag, or to move with a tap. The map follows a `point` that was set from elsewhere. */
export function PinPicker({ point, onChange }) {
  const [shown, setShown] = useState(() => framing(point));
  if (Math.hypot(shown.point.lat - point.lat, shown.point.lng - point.lng) > 1e-5) setShown(framing(point));

  function move(to) {
    setShown({ ...shown, point: to });
    onChange(to);
  }

  const pin = { id: 'pin', point, view: <VenuePin />, onDrag: move };
  return <MapView area={shown.area} markers={[pin]} style={styles.map} onPress={move} />;
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radius.card } });
