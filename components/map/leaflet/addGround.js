import { canvas, control, polygon, tileLayer } from 'leaflet';
import outlines from '../../../assets/map/outlines.json';
import { settings } from '../../../lib/settings';
import { color, mapColor } from '../../../lib/theme/tokens';

/** Lays the tiles named in the settings or, without any, our own coasts and borders. */
export function addGround(map) {
  if (settings.mapTilesUrl) {
    control.attribution({ prefix: false, position: 'topright' }).addTo(map);
    // Tile servers ask for the site's origin. A page's whole address may hold a token.
    tileLayer(settings.mapTilesUrl, { attribution: settings.mapCredit, referrerPolicy: 'strict-origin' }).addTo(map);
    return;
  }
  const style = { renderer: canvas({ padding: 0.5 }), interactive: false, weight: 1, fillOpacity: 1 };
  const draw = (rings, colours) => rings.forEach((ring) => polygon(ring, { ...style, ...colours }).addTo(map));
  draw(outlines.abroad, { fillColor: mapColor.abroad, color: color.hairline });
  draw(outlines.france, { fillColor: mapColor.land, color: color.outline });
}
