import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const list = (name) => require(`@etalab/decoupage-administratif/data/${name}.json`);

const OVERSEAS_ZONES = {
  971: 'America/Guadeloupe',
  972: 'America/Martinique',
  973: 'America/Cayenne',
  974: 'Indian/Reunion',
  976: 'Indian/Mayotte',
};

// The source also lists the overseas collectivities, which are not departments.
const inDepartments = ({ zone }) => zone !== 'com';

export function readDepartments() {
  const regions = new Map(list('regions').map(({ code, nom }) => [code, nom]));
  return list('departements')
    .filter(inDepartments)
    .map(({ code, nom, region }) => ({
      code,
      name: nom,
      region: regions.get(region),
      timeZone: OVERSEAS_ZONES[code] ?? 'Europe/Paris',
    }));
}

/** Today's communes. `formerCodes` are those of the communes that each has absorbed. */
export function readCommunes() {
  const intercommunalities = new Map(list('epci').flatMap((epci) => epci.membres.map(({ code }) => [code, epci.code])));
  return list('communes')
    .filter((commune) => commune.type === 'commune-actuelle' && inDepartments(commune))
    .map((commune) => ({
      code: commune.code,
      name: commune.nom,
      department: commune.departement,
      arrondissement: commune.arrondissement,
      intercommunality: intercommunalities.get(commune.code),
      postcodes: commune.codesPostaux,
      population: commune.population,
      formerCodes: commune.anciensCodes ?? [],
    }));
}
