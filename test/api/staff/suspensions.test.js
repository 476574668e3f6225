import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { createEvent, giveTickets, inHours } from '../../helpers/events.js';
import { drainJobs, runJobs } from '../../helpers/jobs.js';
import { buy, toldOf, refundsOf, settle, startCheckout, ticketsOf, tryCard } from '../../helpers/payments.js';
import { createGuest, createOrganiser, createStaff } from '../../helpers/people.js';
import { decideEvent, decideUser, outcomesOf, REASON, statusOf, uniqueWord } from '../../helpers/staff.js';

let nora, colleague;
beforeAll(async () => {
  [nora, colleague] = await Promise.all([createStaff(), createStaff()]);
});

const isListed = async ({ title }) =>
  (await visitor.rpc('search_events', { filters: { text: title } })).events.length > 0;

async function suspendSoldEvent() {
  const [holder, event] = await Promise.all([createGuest(), createEvent({ title: uniqueWord(), price_cents: 1500 })]);
  const order = await buy(holder, event, 2);
  await decideEvent(nora, 'suspend', event);
  return { holder, event, order, organiser: { id: event.organiser_id } };
}

describe('a suspended event', () => {
  test('is hidden and unsold until it is restored, and its people are told', async () => {
    const { holder, event, organiser } = await suspendSoldEvent();
    expect(await isListed(event)).toBe(false);
    expect(await refusalOf(visitor.rpc('event_detail', { event_id: event.id }))).toBe('event_not_found');
    expect(await refusalOf(buy(holder, event))).toBe('event_suspended');
    expect(await toldOf(holder, 'event_suspended')).toEqual([expect.not.objectContaining({ reason: REASON })]);
    expect(await toldOf(organiser, 'own_event_suspended')).toMatchObject([{ reason: REASON }]);

    await decideEvent(nora, 'restore', event);
    expect(await isListed(event)).toBe(true);
    expect(await buy(holder, event)).toMatchObject({ status: 'paid' });
    expect(await toldOf(holder, 'event_restored')).toMatchObject([{ eventId: event.id }]);
    expect(await toldOf(organiser, 'own_event_restored')).toHaveLength(1);
  });

  test('gives a refund and no ticket for a payment that was under way', async () => {
    const [buyer, event] = await Promise.all([createGuest(), createEvent({ price_cents: 1500 })]);
    const order = await startCheckout(buyer, event, 1);
    await decideEvent(nora, 'suspend', event);
    await tryCard(order);
    await settle(buyer, order);
    await drainJobs();
    expect(await ticketsOf(buyer, order)).toEqual([]);
    expect(await refundsOf(order)).toEqual([1500]);
  });

  test('can be cancelled with refunds, which a published one cannot', async () => {
    const { holder, event, order, organiser } = await suspendSoldEvent();
    await decideEvent(nora, 'cancel', event);
    await drainJobs();
    expect(await refundsOf(order)).toEqual([3000]);
    expect(await ticketsOf(holder, order)).toMatchObject([{ status: 'void' }, { status: 'void' }]);
    expect(await toldOf(organiser, 'own_event_cancelled')).toMatchObject([{ reason: REASON }]);
    expect(await refusalOf(decideEvent(nora, 'cancel', await createEvent()))).toBe('already_decided');
  });

  test('is either restored or cancelled when two staff choose differently at once', async () => {
    const { event, order } = await suspendSoldEvent();
    const outcomes = await outcomesOf([decideEvent(nora, 'restore', event), decideEvent(colleague, 'cancel', event)]);
    expect(outcomes).toEqual(['already_decided', 'done']);
    await drainJobs();
    expect(await refundsOf(order)).toEqual((await statusOf(event)) === 'cancelled' ? [3000] : []);
  });

  test('is cancelled at its start, and can no longer be restored', async () => {
    const { event, order } = await suspendSoldEvent();
    await sql`update events set start_at = now() where id = ${event.id}`;
    expect(await refusalOf(decideEvent(nora, 'restore', event))).toBe('restore_too_late');

    await runJobs();
    expect(await refundsOf(order)).toEqual([3000]);
    expect(await nora.rpc('staff_event', { event_id: event.id })).toMatchObject({
      status: 'cancelled',
      decisions: [{ action: 'event_cancelled', author: null }, { action: 'event_suspended' }],
    });
  });

  test('waits for staff, with its payout held, if it had already taken place', async () => {
    const [holder, event] = await Promise.all([
      createGuest(),
      createEvent({ start_at: inHours(-60), price_cents: 1000 }),
    ]);
    const payouts = () => sql`select amount_cents from payouts where event_id = ${event.id}`;
    await giveTickets(holder, event);
    await decideEvent(nora, 'suspend', event);
    await runJobs();
    expect(await statusOf(event)).toBe('suspended');
    expect(await payouts()).toHaveLength(0);

    await decideEvent(nora, 'restore', event);
    await runJobs();
    expect(await payouts()).toMatchObject([{ amount_cents: 920 }]);
    expect(await toldOf(holder, 'event_restored')).toEqual([]);
  });
});

describe('a suspended person', () => {
  test('takes their live events with them, and gets back only those', async () => {
    const organiser = await createOrganiser();
    const variants = [
      {},
      { visibility: 'private' },
      {},
      { status: 'draft' },
      { status: 'ended', start_at: inHours(-9) },
    ];
    const events = await Promise.all(variants.map((columns) => createEvent({ organiser, ...columns })));
    const statuses = () => Promise.all(events.map(statusOf));
    await decideEvent(nora, 'suspend', events[2]);

    await decideUser(nora, 'suspend', organiser);
    expect(await statuses()).toEqual(['suspended', 'suspended', 'suspended', 'draft', 'ended']);
    expect(await toldOf(organiser, 'account_suspended')).toEqual([{ reason: REASON }]);
    expect(await refusalOf(decideEvent(nora, 'restore', events[0]))).toBe('organiser_suspended');

    await decideUser(nora, 'restore', organiser);
    expect(await statuses()).toEqual(['published', 'published', 'suspended', 'draft', 'ended']);
    expect(await organiser.rpc('my_profile')).toMatchObject({ suspended: false });
  });

  test('keeps their tickets but cannot book', async () => {
    const [guest, event] = await Promise.all([createGuest(), createEvent()]);
    const order = await buy(guest, event);
    await decideUser(nora, 'suspend', guest);
    expect(await ticketsOf(guest, order)).toMatchObject([{ status: 'valid' }]);
    expect(await refusalOf(buy(guest, event))).toBe('account_suspended');
  });

  test('is only one of two staff who suspend each other at once', async () => {
    const [first, second] = await Promise.all([createStaff(), createStaff()]);
    const outcomes = await outcomesOf([decideUser(first, 'suspend', second), decideUser(second, 'suspend', first)]);
    expect(outcomes).toEqual(['done', 'forbidden']);
  });
});
