import { randomUUID } from 'node:crypto';
import { refusalOf, service, sql, visitor } from '../helpers/backend.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { uploadPicture } from '../helpers/files.js';
import { drainJobs, makeRetriesDue, runJobs } from '../helpers/jobs.js';
import { createGuest } from '../helpers/people.js';

const NOTHING_TO_REMOVE = { bucket: 'covers', paths: ['nobody/nothing.jpg'] };

const enqueue = (kind, count = 1, payload = NOTHING_TO_REMOVE, connection = sql) =>
  connection`select private.enqueue(${kind}, ${sql.json(payload)}) from generate_series(1, ${count})`;

const outbox = () => sql`select *, extract(epoch from run_at - now())::float8 as wait from private.outbox order by id`;

const claim = async (transaction, lease = randomUUID()) =>
  (await transaction`select claim_jobs(${lease}) as jobs`)[0].jobs;

/** Rows that are never committed, so that no real worker takes them. */
const inPrivate = (steps) =>
  sql.begin(async (transaction) => {
    await steps(transaction);
    await transaction`delete from private.outbox`;
  });

beforeAll(() => drainJobs());
beforeEach(() => sql`delete from private.outbox`);
afterEach(() => sql`delete from private.outbox`);

test('only the service role runs jobs', async () => {
  for (const person of [visitor, await createGuest()]) {
    expect(await refusalOf(person.invoke('jobs/drain'))).toBe('forbidden');
    expect(await refusalOf(person.invoke('jobs/run'))).toBe('forbidden');
    expect(await refusalOf(person.rpc('claim_jobs', { lease: randomUUID() }))).toMatch(/permission denied/);
  }
});

test('a discarded file is removed, and its row with it', async () => {
  const path = await uploadPicture(await createGuest(), 'avatars');
  await sql`select private.discard_file('avatars', ${path})`;
  await drainJobs();
  expect(await sql`select from storage.objects where name = ${path}`).toHaveLength(0);
  expect(await outbox()).toHaveLength(0);
});

test('a failing row keeps its error and waits longer each time, without holding up the others', async () => {
  await enqueue('unheard_of');
  await enqueue('remove_files', 3);
  await drainJobs();
  const [first, ...others] = await outbox();
  expect(first).toMatchObject({ attempts: 1, last_error: 'No worker for unheard_of', lease: null });
  expect(others).toEqual([]);

  await makeRetriesDue();
  await drainJobs();
  const [second] = await outbox();
  expect(second.attempts).toBe(2);
  expect(second.wait).toBeGreaterThan(first.wait);
});

test('one call takes a bounded share of a long queue and hands on the rest', async () => {
  await enqueue('remove_files', 130);
  expect((await service.invoke('jobs/drain')).done).toBeLessThanOrEqual(50);
  await waitUntil(async () => (await outbox()).length === 0);
});

test('money goes first, and a lane that is full lets the next one through', () =>
  inPrivate(async (transaction) => {
    for (const kind of ['remove_files', 'mail', 'push', 'refund']) await enqueue(kind, 250, {}, transaction);
    const batches = [];
    for (let worker = 0; worker < 7; worker++) batches.push(await claim(transaction));

    expect(batches.map((jobs) => jobs[0]?.kind)).toEqual([
      'refund',
      'refund',
      'push',
      'mail',
      'mail',
      'remove_files',
      undefined,
    ]);
    const ids = batches.flat().map((job) => job.id);
    expect(new Set(ids).size).toBe(ids.length);
  }));

test('a dead worker’s rows go to another once its lease ends, and its late failure is ignored', () =>
  inPrivate(async (transaction) => {
    const [dead, alive] = [randomUUID(), randomUUID()];
    await enqueue('refund', 1, {}, transaction);
    const [job] = await claim(transaction, dead);
    expect(await claim(transaction)).toEqual([]);

    await transaction`update private.outbox set leased_until = now()`;
    expect(await claim(transaction, alive)).toEqual([job]);

    await transaction`select settle_jobs(${dead}, ${sql.json([{ id: job.id, error: 'Too late' }])})`;
    expect(await transaction`select lease, attempts, last_error from private.outbox`).toEqual([
      { lease: alive, attempts: 2, last_error: null },
    ]);
  }));

test('a tick of the schedule runs every chore', async () => {
  expect(await runJobs()).toEqual({ failedChores: [] });
});
