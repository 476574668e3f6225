import { service, sql } from '../../helpers/backend.js';
import { noticesOf, notify } from '../../helpers/delivery.js';
import { createEvent, giveTickets, inHours } from '../../helpers/events.js';
import { uploadPicture } from '../../helpers/files.js';
import { runJobs } from '../../helpers/jobs.js';
import { createGuest, createPerson } from '../../helpers/people.js';

const startIn = (event, hours) =>
  sql`update events set start_at = ${inHours(hours)}, end_at = ${inHours(hours + 3)} where id = ${event.id}`;

const remindersOf = async (person) => (await noticesOf(person)).filter(({ kind }) => kind === 'reminder');

test('a holder is reminded once the day before, however many tickets and ticks there are', async () => {
  const [holder, event] = [await createPerson(), await createEvent({ start_at: inHours(25) })];
  const [ticket] = await giveTickets(holder, event, 2);
  await giveTickets(holder, event);
  await runJobs();
  expect(await remindersOf(holder)).toEqual([]);

  await startIn(event, 23);
  await Promise.all([1, 2, 3].map(() => service.invoke('jobs/run')));
  await runJobs();
  expect(await remindersOf(holder)).toMatchObject([{ data: { eventId: event.id, orderId: ticket.order_id } }]);
});

test('an event that moves earns a new reminder', async () => {
  const [holder, event] = [await createPerson(), await createEvent()];
  await giveTickets(holder, event);
  for (const hours of [5, 20]) {
    await startIn(event, hours);
    await runJobs();
  }
  expect(await remindersOf(holder)).toHaveLength(2);
});

test('nobody is reminded of a refunded ticket or a suspended event', async () => {
  const holder = await createPerson();
  const [refunded] = await giveTickets(holder, await createEvent({ start_at: inHours(23) }));
  await sql`update tickets set status = 'refunded' where id = ${refunded.id}`;
  await giveTickets(holder, await createEvent({ start_at: inHours(23), status: 'suspended' }));
  await runJobs();
  expect(await remindersOf(holder)).toEqual([]);
});

test('a published event is marked ended once its end has passed, and no other is', async () => {
  const events = [
    await createEvent({ start_at: inHours(-4) }),
    await createEvent({ start_at: inHours(-2) }),
    await createEvent({ start_at: inHours(-4), status: 'cancelled' }),
    await createEvent({ start_at: inHours(-4), status: 'draft' }),
  ];
  await runJobs();
  const rows = await Promise.all(events.map(({ id }) => sql`select status from events where id = ${id}`));
  expect(rows.map(([{ status }]) => status)).toEqual(['ended', 'published', 'cancelled', 'draft']);
});

test('notices are kept for 180 days', async () => {
  const [reader, event] = [await createPerson(), await createEvent()];
  for (const [kind, days] of Object.entries({ sale: 181, reminder: 179 })) {
    await notify(reader, kind, event);
    await sql`update notifications set created_at = ${inHours(-24 * days)} where user_id = ${reader.id} and kind = ${kind}`;
  }
  await runJobs();
  expect(await noticesOf(reader)).toMatchObject([{ kind: 'reminder' }]);
});

test('an abandoned upload is removed, an ID photo within days, and a file in use never', async () => {
  const owner = await createGuest();
  async function uploadedAgo(days, bucket, name) {
    const path = await uploadPicture(owner, bucket, name);
    await sql`update storage.objects set created_at = ${inHours(-24 * days)} where name = ${path}`;
    return path;
  }
  await uploadedAgo(31, 'covers');
  await uploadedAgo(2, 'identity');
  const recent = await uploadedAgo(2, 'covers');
  const photo = await uploadedAgo(31, 'avatars');
  const cover = await uploadedAgo(31, 'covers');
  const card = await uploadedAgo(31, 'covers', cover.replace('.jpg', '-card.jpg'));
  await owner.rpc('update_profile', { changes: { photoPath: photo } });
  await createEvent({ organiser: owner, cover_url: cover });

  await sql`delete from private.rate_counters where action = 'prune_abandoned_files'`;
  await runJobs();
  const left = await sql`select name from storage.objects where name like ${`${owner.id}/%`}`;
  expect(left.map(({ name }) => name).sort()).toEqual([recent, photo, cover, card].sort());
});
