import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

const place = (centred) => ({ width: 'max-content', transform: `translate(-50%, ${centred ? -50 : -100}%)` });
const BARE_BUTTON = {
  display: 'block',
  padding: 0,
  border: 0,
  borderRadius: 16,
  background: 'none',
  pointerEvents: 'auto',
};

/** Draws a React `view` at a point of a Leaflet map. */
export function LeafletMarker({ map, point: { lat, lng }, view, label, centred, raised, pane, onPress, onDrag }) {
  const [holder] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      pane: pane ?? 'markerPane',
      keyboard: false,
      interactive: Boolean(onPress || onDrag),
      draggable: Boolean(onDrag),
    }),
  );

  const press = useEffectEvent(() => onPress?.());
  const drop = useEffectEvent(() => onDrag({ ...marker.getLatLng() }));
  useEffect(() => {
    const handlers = { click: () => press(), dragend: () => drop() };
    marker.on(handlers).addTo(map);
    return () => marker.off(handlers).remove();
  }, [map, marker]);
  useEffect(() => void marker.setLatLng([lat, lng]).setZIndexOffset(raised ? 1000 : 0), [marker, lat, lng, raised]);

  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} style={{ ...place(centred), ...BARE_BUTTON, cursor: 'pointer' }}>
        {view}
      </button>
    ) : (
      <div style={place(centred)}>{view}</div>
    ),
    holder,
  );
}
