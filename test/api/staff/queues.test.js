import { refusalOf, sql } from '../../helpers/backend.js';
import { createEvent, inHours } from '../../helpers/events.js';
import { drainJobs, runJobs } from '../../helpers/jobs.js';
import { buy, refundsOf, tellProvider } from '../../helpers/payments.js';
import { createGuest, createPerson, createStaff } from '../../helpers/people.js';
import { arrangeReports } from '../../helpers/safety.js';
import { decideEvent, decideUser, readQueue, uniqueWord } from '../../helpers/staff.js';

const QUEUES = ['staff_reports', 'staff_events', 'staff_verifications', 'staff_people', 'staff_log'];

let nora;
beforeAll(async () => {
  nora = await createStaff();
});
afterEach(() => tellProvider('behave'));

test('paging gives every row once, even when their dates tie, and the counts follow', async () => {
  const search = uniqueWord();
  const [now, start_at] = [new Date(), inHours(50)];
  const before = await nora.rpc('staff_counts');
  for (let made = 0; made < 45; made++) {
    const person = await createPerson({ display_name: search, created_at: now });
    const event = await createEvent({ organiser: person, title: search, start_at, published_at: now });
    await arrangeReports(event, Array(1 + (made % 3)).fill(nora));
    await sql`insert into verifications ${sql({ user_id: person.id, created_at: now })}`;
    await decideEvent(nora, 'suspend', event);
  }

  for (const [name, list] of [...QUEUES.map((queue) => [queue]), ['staff_events', 'suspended']]) {
    const ids = (await readQueue(nora, name, { search, list })).map(({ id }) => id);
    expect([name, ids.length, new Set(ids).size]).toEqual([name, 45, 45]);
  }
  expect(await nora.rpc('staff_counts')).toMatchObject({
    openReports: before.openReports + 90,
    reportedEvents: before.reportedEvents + 45,
    pendingVerifications: before.pendingVerifications + 45,
    suspendedEvents: before.suspendedEvents + 45,
  });
});

test('search forgives accents, case, word order and unfinished words, and takes signs as text', async () => {
  const word = uniqueWord();
  const person = await createPerson({ display_name: `Éloïse ${word}` });
  const event = await createEvent({ title: `Dîner d’été ${word}`, town_code: '42218' });
  const found = async (name, search) => (await readQueue(nora, name, { search })).map(({ id }) => id);

  expect(await found('staff_events', ` ${word} ETE  din st etienne`)).toEqual([event.id]);
  expect(await found('staff_people', `${word} eloi`)).toEqual([person.id]);
  expect(await found('staff_people', ` ${person.email.toUpperCase()} `)).toEqual([person.id]);
  for (const signs of ['%', "'", '\\', '🎉', 'xqzvw & !']) expect(await found('staff_events', signs)).toEqual([]);
});

test.each([...QUEUES, 'staff_transfers'])('%s refuses a broken cursor and an endless search', async (name) => {
  const broken = [3, 'a', [], {}, { rank: 0, at: 'soon', id: 1 }].map((after) => ({ after }));
  for (const args of [...broken, { search: 'a'.repeat(101) }]) {
    expect(await refusalOf(nora.rpc(name, args))).toBe('invalid_input');
  }
});

test('a refund that keeps failing is listed until a retry gets it through', async () => {
  const [buyer, event] = await Promise.all([createGuest(), createEvent({ title: uniqueWord(), price_cents: 1500 })]);
  const failing = () => readQueue(nora, 'staff_transfers', { search: event.title });
  const order = await buy(buyer, event);
  await tellProvider('fault', { operation: 'create_refund', mode: 'fail' });
  await decideEvent(nora, 'suspend', event);
  await decideEvent(nora, 'cancel', event);
  await drainJobs();
  expect(await failing()).toEqual([]);

  await runJobs({ retry: true });
  await runJobs({ retry: true });
  const [refund] = await failing();
  expect(refund).toMatchObject({ kind: 'refund', amountCents: 1500, attempts: 3, person: { id: buyer.id } });

  await tellProvider('behave');
  const retry = () => nora.invoke('staff/retry-transfer', { transferId: refund.id });
  await retry();
  await drainJobs();
  expect(await refundsOf(order)).toEqual([1500]);
  expect(await failing()).toEqual([]);
  expect(await refusalOf(retry())).toBe('transfer_not_found');
});

test('the log keeps a decision about a deleted person, without their name', async () => {
  const name = uniqueWord();
  const [author, person] = await Promise.all([createStaff(), createGuest({ display_name: name })]);
  await author.invoke('staff/suspend-user', { userId: person.id, reason: `${name} resells tickets.` });
  await decideUser(author, 'restore', person);
  await person.invoke('account/delete');

  const entries = await readQueue(nora, 'staff_log', { search: author.email });
  expect(entries).toMatchObject([{ action: 'user_restored' }, { action: 'user_suspended', person: { id: person.id } }]);
  expect(JSON.stringify([entries, await sql`select * from private.staff_decisions`])).not.toContain(name);
});
