import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { placeCommunes } from '../../scripts/towns/estimate.js';
import { distanceKm, moveKm } from '../../scripts/towns/geometry.js';
import { readPointsFile } from '../../scripts/towns/pointsFile.js';

test('a commune without a point is placed by its postcode, and the others stay where they are', () => {
  const west = { lat: 45, lng: 3 };
  const east = moveKm(west, 0, 20);
  const communes = Object.entries({ west: '15100', east: '15200', lost: '15200' }).map(([code, postcode]) => ({
    code,
    postcodes: [postcode],
    department: '15',
    arrondissement: '151',
  }));

  const towns = placeCommunes(communes, new Map(Object.entries({ west, east })));

  expect(towns).toMatchObject([{ ...west, isEstimated: false }, east, { isEstimated: true }]);
  expect(distanceKm(towns[2], east)).toBeLessThan(3);
});

describe('a file of points', () => {
  async function read(text) {
    const folder = await mkdtemp(join(tmpdir(), 'points-'));
    const file = join(folder, 'points.csv');
    await writeFile(file, text);
    return readPointsFile(file).finally(() => rm(folder, { recursive: true }));
  }

  test('may come from a French spreadsheet', async () => {
    const points = await read('\uFEFFcode;nom;lat;lng\r\n1053;Bourg;46,2;5,22\r\n2A004;Ajaccio; 41,92 ;8,74\r\n\r\n');
    expect(Object.fromEntries(points)).toEqual({
      '01053': { lat: 46.2, lng: 5.22 },
      '2A004': { lat: 41.92, lng: 8.74 },
    });
  });

  test.each(['69123,,4.8', '69123,95,4.8', 'Lyon,45.7,4.8'])('is refused at the line "%s"', async (line) => {
    await expect(read(`code,lat,lng\n01053,46.2,5.22\n${line}\n`)).rejects.toThrow('line 3');
  });
});
