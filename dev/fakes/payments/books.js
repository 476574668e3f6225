import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { HTTPException } from 'hono/http-exception';

// The demo and the test helpers write paid orders and active organisers straight into the database.
function adopt(type, id) {
  const demoCents = /^demo_(\d+)_/.exec(id)?.[1];
  if (type === 'intent' && demoCents) {
    const paidAt = new Date().toISOString();
    return { id, status: 'succeeded', amountCents: Number(demoCents), currency: 'EUR', paidAt, isDemo: true };
  }
  if (type === 'account' && /^demo_account_/.test(id)) return { id, status: 'active' };
  throw new HTTPException(404, { message: `No such ${type}` });
}

/** The provider's own records, by type and id. With a `file`, they outlive the process. */
export function openBooks({ file, onChange }) {
  const records =
    file && existsSync(file)
      ? JSON.parse(readFileSync(file, 'utf8'))
      : { intent: {}, refund: {}, payout: {}, account: {}, link: {} };

  function save() {
    if (!file) return;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(records));
  }

  const find = (type, id) => (records[type][id] ??= adopt(type, id));

  return {
    find,
    list(type, fields) {
      const wanted = Object.entries(fields);
      return Object.values(records[type]).filter((record) => wanted.every(([name, value]) => record[name] === value));
    },
    add(type, fields) {
      const id = `${type}_${randomUUID()}`;
      records[type][id] = { ...fields, id };
      save();
      return records[type][id];
    },
    change(type, id, changes) {
      const record = Object.assign(find(type, id), changes);
      save();
      onChange({ type, id });
      return record;
    },
  };
}
