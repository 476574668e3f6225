import 'leaflet/dist/leaflet.css';
import { map as createMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { settings } from '../../lib/settings';
import { mapColor } from '../../lib/theme/tokens';
import { addGround } from './leaflet/addGround';
import { LeafletMarker } from './leaflet/LeafletMarker';
import { TownNames } from './leaflet/TownNames';

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: mapColor.sea };
const NO_GESTURES = { dragging: false, keyboard: false, scrollWheelZoom: false, touchZoom: false };
// Without tiles there are no streets, so a picture of a venue stays far enough to show the towns around it.
const TOWNS_ZOOM = 11;

function areaOf(map) {
  const bounds = map.getBounds();
  return { north: bounds.getNorth(), south: bounds.getSouth(), east: bounds.getEast(), west: bounds.getWest() };
}

export default function MapCanvas({ area, markers, still, onMove, onPress }) {
  const { t } = useTranslation();
  const [map, setMap] = useState(null);
  const [shown, setShown] = useState(null);

  const mount = useCallback(
    (element) => {
      const options = { zoomControl: false, attributionControl: false, zoomSnap: 0.25, minZoom: 2, maxZoom: 18 };
      const created = createMap(element, { ...options, ...(still && NO_GESTURES) });
      addGround(created);
      // A covered screen has no size, which is no reason to move its map.
      const sizes = new ResizeObserver(() => element.clientWidth && created.invalidateSize());
      sizes.observe(element);
      setMap(created);
      return () => {
        sizes.disconnect();
        created.remove();
      };
    },
    [still],
  );

  const settle = useEffectEvent(() => {
    setShown(areaOf(map));
    onMove?.(areaOf(map));
  });
  const tap = useEffectEvent(({ latlng: { lat, lng } }) => onPress?.({ lat, lng }));
  useEffect(() => void map?.on({ moveend: () => settle(), click: (click) => tap(click) }), [map]);

  useEffect(() => {
    const corners = [
      [area.south, area.west],
      [area.north, area.east],
    ];
    map?.fitBounds(corners, { animate: false, maxZoom: still && !settings.mapTilesUrl ? TOWNS_ZOOM : undefined });
  }, [map, area, still]);

  return (
    <>
      <div ref={mount} role="group" aria-label={t('map.label')} style={FILL} />
      {shown && !settings.mapTilesUrl && <TownNames map={map} area={shown} markers={markers} />}
      {shown && markers.map((marker) => <LeafletMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}
