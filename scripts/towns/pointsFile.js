import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const degrees = (limit) =>
  z
    .string()
    .min(1)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(-limit).max(limit));

const pointRow = z.object({
  // Spreadsheets drop a code's leading zero.
  code: z
    .string()
    .regex(/^(\d{1,2}|2[AB])\d{3}$/, 'Not an INSEE code')
    .transform((code) => code.padStart(5, '0')),
  lat: degrees(90),
  lng: degrees(180),
});

/** Points by INSEE code, from a CSV file with `code`, `lat` and `lng` columns. */
export async function readPointsFile(path) {
  const text = await readFile(path, 'utf8');
  // Between semicolons, a comma is a decimal mark.
  const delimiter = /^\s*.*;/.test(text) ? ';' : ',';
  const options = { columns: true, delimiter, bom: true, trim: true, skip_empty_lines: true, info: true };
  const points = new Map();
  for (const { record, info } of parse(text, options)) {
    const { data, error } = pointRow.safeParse(record);
    if (error) throw new Error(`${path}, line ${info.lines}:\n${z.prettifyError(error)}`);
    points.set(data.code, { lat: data.lat, lng: data.lng });
  }
  if (points.size === 0) throw new Error(`${path} holds no points.`);
  return points;
}
