const KM_PER_DEGREE = 111.2;

/** On a flat map, which is exact enough within a department. */
export function distanceKm(from, to) {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.sqrt((to.lat - from.lat) ** 2 + east ** 2);
}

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
