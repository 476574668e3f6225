import { centreOf, distanceKm, moveKm } from './geometry.js';
import { groupByEach } from './groups.js';

// Spots are tried on a grid around a first guess, which is typically this far out along each axis.
const GUESS_ERROR_KM = 7;
const STEPS_KM = [-18, -15, -12, -9, -6, -3, 0, 3, 6, 9, 12, 15, 18];
const NEIGHBOURHOOD_KM = 30;
// A spot nearer than this to a known town probably belongs to that town.
const TOWN_RADIUS_KM = 5;
// Keeps one area whose known towns are all far away from ruling a spot out.
const DOUBT = 0.01;

const areasOf = ({ code, postcodes, intercommunality, arrondissement, department }) => [
  `postcode ${postcodes[0]}`,
  `intercommunality ${intercommunality ?? code}`,
  `arrondissement ${department} ${arrondissement}`,
  `department ${department}`,
];

/** The middle of each area's known towns. The fewer communes an area has, the more it says about each of them. */
function locateAreas(towns) {
  const centres = new Map();
  for (const [area, members] of groupByEach(towns, ({ areas }) => areas)) {
    const known = members.filter((town) => !town.isEstimated);
    if (known.length > 0) centres.set(area, { ...centreOf(known), weight: members.length ** -2 });
  }
  return centres;
}

/** High where the nearest known towns are in all of these areas, and yet leave room for another commune. */
function plausibility(spot, areas, neighbours) {
  const distances = neighbours.map((town) => distanceKm(spot, town));
  const votes = distances.map((km) => (1 + km * km) ** -3);
  const turnout = votes.reduce((sum, vote) => sum + vote, Number.EPSILON);
  const votesFor = (area) =>
    votes.reduce((sum, vote, index) => (neighbours[index].areas.includes(area) ? sum + vote : sum), 0);
  const room = (Math.min(TOWN_RADIUS_KM, ...distances) / TOWN_RADIUS_KM) ** 2;
  return areas.reduce((product, area) => product * (votesFor(area) / turnout + DOUBT), room);
}

function refine(guess, areas, knownTowns) {
  const neighbours = knownTowns.filter((town) => distanceKm(guess, town) < NEIGHBOURHOOD_KM);
  const spots = STEPS_KM.flatMap((north) => STEPS_KM.map((east) => moveKm(guess, north, east)));
  const closeness = (spot) => Math.exp(-0.5 * (distanceKm(guess, spot) / GUESS_ERROR_KM) ** 2);
  return centreOf(spots.map((spot) => ({ ...spot, weight: closeness(spot) * plausibility(spot, areas, neighbours) })));
}

/** Gives every commune a point. One that `knownPoints` lacks is put in a gap among the towns that share its areas. */
export function placeCommunes(communes, knownPoints) {
  const towns = communes.map((commune) => {
    const point = knownPoints.get(commune.code);
    return { commune, areas: areasOf(commune), lat: point?.lat, lng: point?.lng, isEstimated: !point };
  });
  const knownTowns = towns.filter((town) => !town.isEstimated);
  const centres = locateAreas(towns);

  for (const alike of groupByEach(towns, (town) => (town.isEstimated ? [town.areas.join()] : [])).values()) {
    const areas = alike[0].areas.filter((area) => centres.has(area));
    const point = refine(centreOf(areas.map((area) => centres.get(area))), areas, knownTowns);
    for (const town of alike) Object.assign(town, point);
  }
  return towns.map(({ commune, lat, lng, isEstimated }) => ({ ...commune, lat, lng, isEstimated }));
}
