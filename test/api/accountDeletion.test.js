import { randomUUID } from 'node:crypto';
import { refusalOf, service, sql, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets, inHours } from '../helpers/events.js';
import { uploadPicture } from '../helpers/files.js';
import { drainJobs, runJobs } from '../helpers/jobs.js';
import {
  buy,
  orderRow,
  payoutsOf,
  placeOrder,
  refundsOf,
  startCheckout,
  ticketsOf,
  toldOf,
} from '../helpers/payments.js';
import { createGuest, createOrganiser, createStaff, signIn } from '../helpers/people.js';
import { answerThread, writeToSupport } from '../helpers/support.js';

const deleteAccount = (person) => person.invoke('account/delete');
const eventRow = async ({ id }) => (await sql`select * from events where id = ${id}`)[0];

/** The tables, in any schema, in which some row contains one of these texts. */
async function tablesHolding(texts) {
  const tables = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`;
  const patterns = texts.map((text) => `%${text}%`);
  const rows = await Promise.all(
    tables.map(({ name }) => sql`select from ${sql(name)} entry where entry::text like any (${patterns}) limit 1`),
  );
  return tables.filter((_, index) => rows[index].length > 0).map(({ name }) => name);
}

test('a guest with a refunded order is deleted, the order stays, and the e-mail starts a blank account', async () => {
  const [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  const event = await createEvent({ organiser, price_cents: 1500 });
  const order = await buy(guest, event, 1);
  await guest.rpc('set_favourite', { event_id: event.id, saved: true });
  await organiser.invoke('orders/refund-ticket', { ticketId: (await ticketsOf(guest, order))[0].id });

  await deleteAccount(guest);
  await drainJobs();
  expect(await orderRow(order)).toMatchObject({ user_id: guest.id, status: 'refunded', amount_cents: 1500 });
  expect(await refundsOf(order)).toEqual([1500]);

  const again = await signIn(guest.email);
  expect(again.id).not.toBe(guest.id);
  expect((await again.rpc('my_account')).profile).toBeNull();
  await again.rpc('complete_profile', { display_name: 'Léa', birth_date: '1998-03-14', town_code: '69123' });
  expect(await again.rpc('my_account')).toMatchObject({ favouriteIds: [], unreadNotifications: 0, ticketsStamp: null });
});

test('an organiser’s unfinished events are cancelled and refunded, as the preview said', async () => {
  const [organiser, guest, other] = await Promise.all([createOrganiser(), createGuest(), createGuest()]);
  const [running, sold, past, draft] = await Promise.all(
    [{ start_at: inHours(-1) }, { price_cents: 1500 }, { start_at: inHours(-9) }, { status: 'draft' }].map((columns) =>
      createEvent({ organiser, ...columns }),
    ),
  );
  const orders = [await buy(guest, sold, 2), await buy(other, sold, 1)];

  expect(await organiser.invoke('account/delete-preview')).toMatchObject({
    events: [
      { event: { id: running.id }, people: 0, refundCents: 0 },
      { event: { id: sold.id }, people: 2, refundCents: 4500 },
    ],
    tickets: [],
    owedCents: 0,
  });
  await deleteAccount(organiser);
  await drainJobs();

  expect(await Promise.all(orders.map(refundsOf))).toEqual([[3000], [1500]]);
  expect(await ticketsOf(guest, orders[0])).toMatchObject([{ status: 'void' }, { status: 'void' }]);
  expect(await toldOf(guest, 'event_cancelled')).toMatchObject([{ eventId: sold.id, amountCents: 3000 }]);
  expect(await eventRow(running)).toMatchObject({ status: 'cancelled' });
  expect(await eventRow(draft)).toBeUndefined();
  expect(await guest.rpc('event_detail', { event_id: past.id })).toMatchObject({
    status: 'ended',
    organiser: { name: null, photoPath: null },
  });
});

test('a guest’s tickets are given up, and refunded only if the event is later cancelled', async () => {
  const [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  const event = await createEvent({ organiser, price_cents: 1200, capacity: 3 });
  const order = await buy(guest, event, 2);
  const unpaid = await startCheckout(guest, event, 1);
  await giveTickets(guest, await createEvent({ start_at: inHours(-9) }));

  expect((await guest.invoke('account/delete-preview')).tickets).toMatchObject([
    { event: { id: event.id }, quantity: 2, paidCents: 2400, refundable: false },
  ]);
  await deleteAccount(guest);
  await drainJobs();
  expect(await visitor.rpc('event_detail', { event_id: event.id })).toMatchObject({ seatsLeft: 3 });
  expect([await orderRow(order), await orderRow(unpaid)]).toMatchObject([{ status: 'paid' }, { status: 'failed' }]);
  expect(await refundsOf(order)).toEqual([]);

  await organiser.invoke('orders/cancel-event', { eventId: event.id });
  await drainJobs();
  expect(await refundsOf(order)).toEqual([2400]);
});

test('the preview points out tickets that could still be returned for a refund', async () => {
  const [guest, event] = await Promise.all([createGuest(), createEvent({ price_cents: 900 })]);
  await giveTickets(guest, event);
  await sql`update events set rescheduled_at = now() where id = ${event.id}`;
  expect((await guest.invoke('account/delete-preview')).tickets).toMatchObject([{ refundable: true }]);
});

test('money owed for a past event is still paid', async () => {
  const organiser = await createOrganiser();
  const event = await createEvent({ organiser, price_cents: 1500, start_at: inHours(-9) });
  await giveTickets(await createGuest(), event, 2);

  expect((await organiser.invoke('account/delete-preview')).owedCents).toBe(2760);
  await deleteAccount(organiser);
  await sql`update events set start_at = ${inHours(-60)}, end_at = ${inHours(-50)} where id = ${event.id}`;
  await runJobs();
  expect(await payoutsOf(event)).toEqual([2760]);
});

test('two organisers who are each other’s guests can leave at the same instant', async () => {
  const people = await Promise.all([createOrganiser(), createOrganiser()]);
  const events = await Promise.all(people.map((organiser) => createEvent({ organiser, price_cents: 1000 })));
  const orders = [await buy(people[0], events[1], 1), await buy(people[1], events[0], 1)];

  await Promise.all(people.map(deleteAccount));
  await drainJobs();
  expect(await Promise.all(orders.map(refundsOf))).toEqual([[1000], [1000]]);
});

test('a suspended member, and someone who never completed a profile, can both leave', async () => {
  const people = await Promise.all([createGuest({ suspended_at: new Date() }), signIn()]);
  await Promise.all(people.map(deleteAccount));
  expect(await tablesHolding(people.map(({ email }) => email))).toEqual([]);
});

test('a request from a visitor, or one that names someone, deletes nobody', async () => {
  const [guest, other] = await Promise.all([createGuest(), createGuest()]);
  expect(await refusalOf(deleteAccount(visitor))).toBe('sign_in_required');
  expect(await refusalOf(guest.invoke('account/delete', { userId: other.id }))).toBe('invalid_input');
  for (const person of [guest, other]) expect(await person.rpc('my_profile')).toMatchObject({ id: person.id });
});

describe('someone who used every part of Lampion', () => {
  const NAME = 'Zéphyrine (Z.)';
  const LEGAL_NAME = 'Zéphyrine de Kermadec';
  const HOME = '7 impasse des Korrigans';
  const PHONE = `ExponentPushToken[${randomUUID()}]`;

  let person, guest, own, attended, files, traces, heldBefore;

  async function upload(bucket, { by = person, path } = {}) {
    files.push({ bucket, path: await uploadPicture(by, bucket, path) });
    return files.at(-1).path;
  }

  beforeAll(async () => {
    const staff = await createStaff();
    [person, guest] = await Promise.all([
      createOrganiser({ display_name: NAME, legal_name: LEGAL_NAME, role: 'staff' }),
      createGuest(),
    ]);
    const signed = `Signé ${NAME}, ${person.email}`;
    files = [];

    await person.rpc('update_profile', { changes: { photoPath: await upload('avatars') } });
    await person.rpc('register_push_token', { token: PHONE });
    await upload('identity');
    await sql`
      insert into verifications (user_id, id_image_url, selfie_url, reason)
      values (${person.id}, ${await upload('identity')}, ${await upload('identity')}, ${LEGAL_NAME})`;
    await sql`select private.record_decision(${staff.id}, 'identity_rejected', ${person.id}, null, ${LEGAL_NAME})`;

    const cover = await upload('covers');
    await upload('covers', { path: cover.replace('.jpg', '-card.jpg') });
    const about = { title: `Les 30 ans de ${NAME}`, description: signed, venue: { venue_name: NAME, address: HOME } };
    own = await createEvent({ organiser: person, price_cents: 500, cover_url: cover, ...about });
    await createEvent({ organiser: person, status: 'draft', ...about });
    await buy(guest, own, 1);

    attended = await createEvent({ visibility: 'private', price_cents: 800 });
    await person.invoke('invitations/open', { token: attended.token });
    await person.rpc('set_favourite', { event_id: attended.id, saved: true });
    const [ticket] = await ticketsOf(person, await buy(person, attended, 1));

    await person.invoke('safety/report', { eventId: attended.id, reason: 'other', note: `Trop bruyant. ${signed}` });
    await guest.invoke('safety/report', { eventId: own.id, reason: 'other', note: `${NAME} ne répond pas` });
    const thread = await writeToSupport(person, {
      body: signed,
      ticketId: ticket.id,
      imagePath: await upload('support'),
    });
    await answerThread(staff, thread, { body: `Bonjour ${NAME}`, imagePath: await upload('support', { by: staff }) });
    await answerThread(person, await writeToSupport(guest), { body: signed, imagePath: await upload('support') });

    traces = [NAME, LEGAL_NAME, HOME, PHONE, person.email, ...files.map(({ path }) => path)];
    heldBefore = await tablesHolding(traces);
    await deleteAccount(person);
    await drainJobs();
  });

  test('leaves their name, e-mail, address and pictures in no table', async () => {
    expect(heldBefore).toEqual(
      expect.arrayContaining(['auth.users', 'public.notifications', 'public.reports', 'storage.objects']),
    );
    expect(await tablesHolding(traces)).toEqual([]);
  });

  test('leaves no file in any bucket', async () => {
    const { data: buckets } = await service.client.storage.listBuckets();
    expect(new Set(files.map(({ bucket }) => bucket))).toEqual(new Set(buckets.map(({ id }) => id)));
    for (const { bucket, path } of files) {
      expect((await service.client.storage.from(bucket).download(path)).data).toBeNull();
    }
  });

  test('leaves the rest of a title or a report in place', async () => {
    expect(await guest.rpc('event_detail', { event_id: own.id })).toMatchObject({ title: 'Les 30 ans de […]' });
    const [report] = await sql`select note, status from reports where reporter_id = ${person.id}`;
    expect(report).toEqual({ note: 'Trop bruyant. Signé […], […]', status: 'open' });
  });

  test('can read nothing with their old token', async () => {
    for (const table of ['profiles', 'orders', 'tickets', 'reports', 'support_threads', 'event_addresses']) {
      expect((await person.client.from(table).select()).data).toEqual([]);
    }
    expect(await refusalOf(person.rpc('my_account'))).toBe('account_gone');
    expect(await refusalOf(person.rpc('event_detail', { event_id: attended.id }))).toBe('event_not_found');
    expect(await refusalOf(person.rpc('support_queue'))).toBe('forbidden');
  });

  test('can write nothing with their old token, nor renew it', async () => {
    const event = await createEvent();
    const profile = { display_name: 'Léa', birth_date: '1998-03-14', town_code: '69123' };
    expect(await refusalOf(person.rpc('complete_profile', profile))).toBe('sign_in_required');
    expect(await refusalOf(person.rpc('update_profile', { changes: { name: 'Léa' } }))).toBe('profile_required');
    expect(await refusalOf(person.rpc('set_favourite', { event_id: event.id, saved: true }))).toBe('profile_required');
    expect(await refusalOf(placeOrder(person, event))).toBe('sign_in_required');
    expect(await refusalOf(writeToSupport(person))).toBe('sign_in_required');
    await expect(uploadPicture(person, 'support')).rejects.toThrow(/row-level security/);
    expect((await person.client.auth.refreshSession()).data.session).toBeNull();
  });
});
