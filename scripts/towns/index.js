// Writes the migration that holds every commune. Usage: npm run towns -- [--exact FILE.csv] [--check FILE.csv]
import { writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { measureErrors } from './accuracy.js';
import { readCommunes, readDepartments } from './communes.js';
import { placeCommunes } from './estimate.js';
import { readGeonamesPoints } from './geonames.js';
import { renderMigration } from './migration.js';
import { readPointsFile } from './pointsFile.js';

const MIGRATION = join(import.meta.dirname, '../../supabase/migrations/20270101010100_towns_data.sql');

async function main() {
  const { exact, check } = parseArgs({ options: { exact: { type: 'string' }, check: { type: 'string' } } }).values;
  const exactPoints = exact ? await readPointsFile(exact) : [];
  const truePoints = check && (await readPointsFile(check));

  const communes = readCommunes();
  const towns = placeCommunes(communes, new Map([...(await readGeonamesPoints(communes)), ...exactPoints]));
  await writeFile(MIGRATION, renderMigration(readDepartments(), towns));

  const estimated = towns.filter((town) => town.isEstimated);
  console.log(
    `Wrote ${towns.length} towns, ${estimated.length} with an estimated point, to ${relative('.', MIGRATION)}`,
  );
  if (truePoints) console.table(measureErrors(towns, truePoints));
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
