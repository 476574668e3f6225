import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

/** Reads a file with one JSON value a line. A relative path is from where npm was called. */
export async function readJsonLines(file, schema) {
  const text = await readFile(path.resolve(process.env.INIT_CWD ?? '.', file), 'utf8');
  const rows = text.split('\n').flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line.trim()))] : [];
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
      throw new Error(`${file}, line ${index + 1}: ${cause}`);
    }
  });
  if (rows.length === 0) throw new Error(`${file} is empty.`);
  return rows;
}

const listing = z.object({
  title: z.string().trim().min(3),
  description: z.string().nullish(),
  venue: z.string().nullish(),
  townCode: z.string(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
});

export const readListings = (file) => readJsonLines(file, listing);
