// What the server exposes, read from the database and from the functions' folder.
import { readdirSync } from 'node:fs';
import { serve } from '../../../supabase/functions/_shared/serve.js';
import { sql } from '../../helpers/backend.js';

// The handlers are loaded here only to learn their routes. Every call goes to the running functions.
jest.mock('../../../supabase/functions/_shared/serve.js', () => ({ serve: jest.fn() }));
jest.mock('../../../supabase/functions/_shared/database.js', () => ({}));

const namesOf = (rows) => rows.map(({ name }) => name);

/** A folder that does not go through `serve` is listed under its bare name, which no classification has. */
export function listRoutes() {
  globalThis.Deno = { env: new Map() };
  const folders = readdirSync('supabase/functions', { withFileTypes: true }).filter((entry) => entry.isDirectory());
  return namesOf(folders)
    .filter((folder) => folder !== '_shared')
    .flatMap((folder) => {
      jest.requireActual(`../../../supabase/functions/${folder}/handler.js`);
      const routes = new Map(serve.mock.calls).get(folder);
      return routes ? Object.keys(routes).map((route) => `${folder}/${route}`) : [folder];
    });
}

export const listRelations = () =>
  sql`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')`.then(namesOf);

// A leading underscore marks what the local Supabase adds for itself.
export const listRpcs = () =>
  sql`select proname as name from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`.then(
    namesOf,
  );

export const listBuckets = () => sql`select id as name from storage.buckets`.then(namesOf);

/** `{ name, type }` for each argument of an RPC. */
export const parametersOf = (rpc) => sql`
  select name, type::regtype::text from pg_proc, unnest(proargnames[:pronargs], proargtypes::oid[]) given (name, type)
  where pronamespace = 'public'::regnamespace and proname = ${rpc}`;

/** Differs after any write, except to the counts of wrong tries. The towns are too many to read each time. */
export async function fingerprint() {
  const tables = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'private', 'storage') and tablename !~ '^(town|rate_counters)'`.then(namesOf);
  const summaries = [...tables, 'auth.users'].map(
    (table) => `(select concat(count(*), ' rows, ', sum(xmin::text::bigint)) from ${table}) as "${table}"`,
  );
  return (await sql.unsafe(`select ${summaries}`))[0];
}
