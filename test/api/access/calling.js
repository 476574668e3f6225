import { isDeepStrictEqual } from 'node:util';
import { sql } from '../../helpers/backend.js';
import { fingerprint } from './inventory.js';
import { arrangeScene } from './scene.js';

export const withoutVariant = (label) => label.split(' ')[0];

/** A table of classification.js, as the cases of a `test.each`. */
export const rowsOf = (table) =>
  Object.entries(table).map(([label, [allowed, inputOf = () => ({}), { ignores = [] } = {}]]) => ({
    label,
    name: withoutVariant(label),
    allowed,
    inputOf,
    ignores,
  }));

/** Calls a route or an RPC. Resolves to `{ status: 200, reply }` or to `{ status, code, fields }`. */
export const attempt = (person, name, input) =>
  (name.includes('/') ? person.invoke(name, input) : person.rpc(name, input)).then(
    (reply) => ({ status: 200, reply }),
    ({ status, code, fields }) => ({ status, code, fields }),
  );

export const isRefusal = ({ status, code }) => status >= 400 && status < 500 && Boolean(code);

let arranged;

/** The scene, and the database's fingerprint with it. It is arranged again only once something has been written. */
export async function untouchedScene() {
  if (!arranged || !isDeepStrictEqual(arranged.before, await fingerprint())) {
    // A job that an earlier test left failing could be retried at any moment.
    await sql`delete from private.outbox where attempts > 0`;
    arranged = { scene: await arrangeScene(), before: await fingerprint() };
  }
  return arranged;
}
