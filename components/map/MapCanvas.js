import { Fragment, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { hasMaps } from '../../lib/map/hasMaps';
import { color, duration, mapColor } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { PIN_HEIGHT } from './Pins';

// For Google's map, on Android. Apple's follows `userInterfaceStyle`.
const NIGHT = [
  { elementType: 'geometry', stylers: [{ color: mapColor.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: color.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: color.page }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: color.hairline }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColor.sea }] },
];

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const pointOf = ({ nativeEvent: { coordinate } }) => ({ lat: coordinate.latitude, lng: coordinate.longitude });

const toRegion = ({ north, south, east, west }) => ({
  latitude: (north + south) / 2,
  longitude: (east + west) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

// Google's map reads `anchor`, and Apple's `centerOffset`.
const CENTRED = { anchor: { x: 0.5, y: 0.5 } };
const STANDING = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_HEIGHT / 2 } };

/**
 * On Android, remounts all `markers` in order when the list or the selection changes. Google Maps caches each marker as
 * a bitmap, so a new colour needs a remount. Remounting one marker is unsafe: react-native-maps 1.27 overwrites the
 * next marker on an insert before the end of the list, and that marker can then never be removed (fixed by 1.29.11).
 */
function getMarkerListKey(markers) {
  if (Platform.OS !== 'android') return 'markers';
  return JSON.stringify(markers.map((marker) => [marker.id, marker.raised]));
}

function PhoneMap({ area, markers, still, onMove, onPress }) {
  const map = useRef(null);
  const [firstArea] = useState(area);

  useEffect(() => {
    if (area !== firstArea) map.current.animateToRegion(toRegion(area), duration.slow);
  }, [area, firstArea]);

  async function reportArea() {
    const { northEast, southWest } = await map.current.getMapBoundaries();
    onMove({
      north: northEast.latitude,
      south: southWest.latitude,
      east: northEast.longitude,
      west: southWest.longitude,
    });
  }

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(firstArea)}
      userInterfaceStyle="dark"
      customMapStyle={NIGHT}
      liteMode={still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={onMove && reportArea}
      onRegionChangeComplete={onMove && reportArea}
      onPress={(tap) => tap.nativeEvent.action === 'marker-press' || onPress?.(pointOf(tap))}
    >
      <Fragment key={getMarkerListKey(markers)}>
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toCoordinate(marker.point)}
            accessibilityLabel={marker.label}
            zIndex={marker.raised ? 1 : 0}
            stopPropagation
            draggable={Boolean(marker.onDrag)}
            onDragEnd={(drag) => marker.onDrag(pointOf(drag))}
            onPress={marker.onPress}
            {...(marker.centred ? CENTRED : STANDING)}
          >
            {marker.view}
          </Marker>
        ))}
      </Fragment>
    </NativeMap>
  );
}

export default function MapCanvas(props) {
  const { t } = useTranslation();
  if (hasMaps()) return <PhoneMap {...props} />;
  return (
    <Text variant="label" tone="secondary" centred style={styles.absent}>
      {t('map.unavailable')}
    </Text>
  );
}

const styles = StyleSheet.create({ absent: { margin: 'auto' } });
