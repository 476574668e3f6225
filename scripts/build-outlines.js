// Writes the coasts and borders that the web map draws when no tiles are set, from Natural Earth (public domain).
// They keep their detail around French departments, and are thinned elsewhere.
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { feature, transform } from 'topojson-client';
import { areaAround, holds } from '../lib/map/areas.js';

const world = createRequire(import.meta.url)('world-atlas/countries-10m.json');

const FRANCE = '250';
const ANTARCTICA = '010';
const CENTRES = [
  { lat: 46.3, lng: 2.5, km: 620 },
  { lat: 15.4, lng: -61.2, km: 200 },
  { lat: 4, lng: -53, km: 300 },
  { lat: -21.1, lng: 55.5, km: 100 },
  { lat: -12.8, lng: 45.2, km: 100 },
];

const isWithin = (times, [lng, lat]) => CENTRES.some((at) => holds(areaAround(at, at.km * times), { lat, lng }));

function keepEvery(point) {
  if (isWithin(1, point)) return 1;
  return isWithin(2.5, point) ? 5 : 50;
}

const decode = transform(world.transform);
const thin = (arc) =>
  arc.map(decode).filter((point, index) => index % keepEvery(point) === 0 || index === arc.length - 1);
const { features } = feature({ arcs: world.arcs.map(thin) }, world.objects.countries);

// A ring that crosses the 180th meridian would be drawn back across the whole world.
const unwrapped = (ring) =>
  ring.some(([lng]) => lng > 170) ? ring.map(([lng, lat]) => [lng < -160 ? lng + 360 : lng, lat]) : ring;

const ringsOf = (countries) =>
  countries
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map(([outer]) => unwrapped(outer).map(([lng, lat]) => [lat, lng].map((degrees) => Number(degrees.toFixed(3)))))
    .filter((ring) => ring.length > 5);

await mkdir('assets/map', { recursive: true });
await writeFile(
  'assets/map/outlines.json',
  JSON.stringify({
    abroad: ringsOf(features.filter(({ id }) => id !== FRANCE && id !== ANTARCTICA)),
    france: ringsOf(features.filter(({ id }) => id === FRANCE)),
  }),
);
