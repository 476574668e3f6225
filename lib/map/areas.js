// An area is `{ north, south, east, west }`, in degrees.

const KM_PER_DEGREE = 111.2;

// With sea to spare in the south, where the tab bar floats.
export const MAINLAND = { north: 51.4, south: 40, east: 9.7, west: -5.2 };

export function areaAround({ lat, lng }, radiusKm) {
  const rise = radiusKm / KM_PER_DEGREE;
  const reach = rise / Math.cos((lat * Math.PI) / 180);
  return { north: lat + rise, south: lat - rise, east: lng + reach, west: lng - reach };
}

export const holds = (area, { lat, lng }) =>
  lat <= area.north && lat >= area.south && lng <= area.east && lng >= area.west;

/** Twice as wide and as high, so that what lay on the edges is well inside. */
export function widened({ north, south, east, west }) {
  const margin = Math.max(north - south, east - west) / 2;
  return { north: north + margin, south: south - margin, east: east + margin, west: west - margin };
}

export const isSameArea = (one, other) =>
  ['north', 'south', 'east', 'west'].every((side) => one?.[side] === other?.[side]);

export const isOneSpot = ({ north, south, east, west }) => north === south && east === west;
