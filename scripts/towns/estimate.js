import { centreOf } from './geometry.js';
import { groupByEach } from './groups.js';

const ROUNDS = 30;

const areasOf = ({ postcodes, intercommunality, arrondissement, department }) => [
  ...postcodes.map((postcode) => `postcode ${postcode}`),
  `intercommunality ${intercommunality} ${department} ${arrondissement}`,
  `arrondissement ${department} ${arrondissement}`,
];

/** Gives every commune a point. One that `knownPoints` lacks settles among the communes that share its areas. */
export function placeCommunes(communes, knownPoints) {
  const towns = communes.map((commune) => ({
    ...commune,
    ...knownPoints.get(commune.code),
    isEstimated: !knownPoints.has(commune.code),
  }));
  for (const members of groupByEach(towns, ({ department }) => [department]).values()) {
    const centre = centreOf(members.filter((town) => !town.isEstimated));
    for (const town of members) if (town.isEstimated) Object.assign(town, centre);
  }
  const areas = [...groupByEach(towns, areasOf)];
  for (let round = 0; round < ROUNDS; round++) {
    const centres = new Map(
      areas.map(([area, members]) => [area, { ...centreOf(members), weight: members.length ** -2 }]),
    );
    for (const town of towns) {
      if (town.isEstimated) Object.assign(town, centreOf(areasOf(town).map((area) => centres.get(area))));
    }
  }
  return towns;
}
