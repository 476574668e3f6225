const KM_PER_DEGREE = 111.2;

// How much shorter a degree of longitude is than one of latitude.
const narrowing = (lat) => Math.cos((lat * Math.PI) / 180);

/** On a flat map, which is exact enough within a department. */
export function distanceKm(from, to) {
  const east = (to.lng - from.lng) * narrowing(from.lat);
  return KM_PER_DEGREE * Math.sqrt((to.lat - from.lat) ** 2 + east ** 2);
}

export const moveKm = ({ lat, lng }, north, east) => ({
  lat: lat + north / KM_PER_DEGREE,
  lng: lng + east / KM_PER_DEGREE / narrowing(lat),
});

export function centreOf(points) {
  const sum = { lat: 0, lng: 0, weight: 0 };
  for (const { lat, lng, weight = 1 } of points) {
    sum.lat += lat * weight;
    sum.lng += lng * weight;
    sum.weight += weight;
  }
  return { lat: sum.lat / sum.weight, lng: sum.lng / sum.weight };
}

export const quantile = (values, share) => values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1];
