import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets, inHours } from '../helpers/events.js';
import { drainJobs, runJobs } from '../helpers/jobs.js';
import {
  ageOrder,
  buy,
  orderRow,
  paymentOf,
  placeOrder,
  seatsLeft,
  settle,
  startCheckout,
  tellProvider,
  ticketsOf,
  toldOf,
  tryCard,
} from '../helpers/payments.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

let guest;
beforeEach(async () => (guest = await createGuest()));
afterEach(() => tellProvider('behave'));

describe('paying', () => {
  test('two tickets at €15 cost 3000 with a fee of 240, and count as two sold', async () => {
    const event = await createEvent({ price_cents: 1500 });
    const order = await buy(guest, event, 2);

    expect(order).toMatchObject({ status: 'paid', quantity: 2, amountCents: 3000, feeCents: 240 });
    expect(await ticketsOf(guest, order)).toMatchObject([
      { serial: 1, status: 'valid', code: expect.stringMatching(/^L1\./) },
      { serial: 2, status: 'valid', code: expect.stringMatching(/^L1\./) },
    ]);
    expect(await sql`select sold_count from events where id = ${event.id}`).toEqual([{ sold_count: 2 }]);
    expect(await paymentOf(order)).toMatchObject({ status: 'succeeded', amountCents: 3000 });

    const notice = { eventId: event.id, quantity: 2, amountCents: 3000 };
    expect(await toldOf(guest, 'purchase')).toMatchObject([notice]);
    expect(await toldOf({ id: event.organiser_id }, 'sale')).toMatchObject([notice]);
  });

  test('a pending order holds its seats, and asking about it does not make it paid', async () => {
    const event = await createEvent({ price_cents: 1500, capacity: 5 });
    const order = await startCheckout(guest, event, 2);

    expect(await settle(guest, order)).toMatchObject({ status: 'pending' });
    expect(await seatsLeft(event)).toBe(3);
    expect(await ticketsOf(guest, order)).toEqual([]);
  });

  test('a decline releases the seats, and a retry 16 minutes later gets tickets of its own', async () => {
    const event = await createEvent({ price_cents: 1500, capacity: 2 });
    const declined = await buy(guest, event, 2, 'decline');
    expect(declined).toMatchObject({ status: 'failed', failure: 'declined' });
    expect(await seatsLeft(event)).toBe(2);

    await ageOrder(declined, 16);
    await runJobs();
    expect(await paymentOf(declined)).toMatchObject({ status: 'cancelled' });
    expect(await ticketsOf(guest, await buy(guest, event, 2))).toHaveLength(2);
    expect(await ticketsOf(guest, declined)).toEqual([]);
  });

  test('closing the sheet releases the seats and cancels the payment', async () => {
    const event = await createEvent({ price_cents: 1500, capacity: 2 });
    const order = await startCheckout(guest, event, 2);

    const reply = await guest.invoke('orders/abandon', { orderId: order.id });
    expect(reply.order).toMatchObject({ status: 'failed', failure: 'abandoned' });
    expect(await seatsLeft(event)).toBe(2);
    expect(await tryCard(order)).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['before the sheet opened', placeOrder],
    ['with the sheet open', startCheckout],
  ])('a hold left %s ends by the clock after 15 minutes, and the job records it', async (_, hold) => {
    const event = await createEvent({ price_cents: 1500, capacity: 2 });
    const order = await hold(guest, event, 2);
    await ageOrder(order, 14);
    await runJobs();
    expect(await seatsLeft(event)).toBe(0);

    await ageOrder(order, 15);
    expect(await seatsLeft(event)).toBe(2);
    expect(await refusalOf(guest.invoke('orders/pay', { orderId: order.id }))).toBe('order_expired');
    await runJobs();
    expect(await orderRow(order)).toMatchObject({ status: 'failed', failure: 'expired' });
  });

  test('a hold made before the start can be paid after it', async () => {
    const event = await createEvent({ price_cents: 1500 });
    const order = await startCheckout(guest, event);
    await sql`update events set start_at = now() where id = ${event.id}`;

    await tryCard(order);
    expect(await settle(guest, order)).toMatchObject({ status: 'paid' });
  });
});

describe('buying once', () => {
  test.each([0, 1500])('a double tap at %i cents makes one order', async (price) => {
    const event = await createEvent({ price_cents: price });
    const tap = { requestId: randomUUID() };
    const orders = await Promise.all([1, 2, 3, 4].map(() => placeOrder(guest, event, 2, tap)));

    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
    expect(await seatsLeft(event)).toBe(38);
    expect(await refusalOf(placeOrder(guest, event, 3, tap))).toBe('request_reused');
    expect(await seatsLeft(event)).toBe(38);
  });

  test('opening the sheet several times makes one payment', async () => {
    const order = await placeOrder(guest, await createEvent({ price_cents: 1500 }));
    const sheets = await Promise.all([1, 2, 3].map(() => guest.invoke('orders/pay', { orderId: order.id })));
    await tellProvider('lapse-keys');
    sheets.push(await guest.invoke('orders/pay', { orderId: order.id }));

    expect(new Set(sheets.map(({ clientSecret }) => clientSecret)).size).toBe(1);
  });

  test('a new order replaces the pending one, even for the last seats', async () => {
    const event = await createEvent({ price_cents: 1500, capacity: 3 });
    const first = await startCheckout(guest, event, 3);
    await placeOrder(guest, event, 2);

    expect(await settle(guest, first)).toMatchObject({ status: 'failed' });
    expect(await paymentOf(first)).toMatchObject({ status: 'cancelled' });
    expect(await seatsLeft(event)).toBe(1);
  });

  test('starting again after a timeout that did charge returns the tickets already paid for', async () => {
    const event = await createEvent({ price_cents: 1500 });
    await tellProvider('webhooks', { mode: 'drop' });
    const first = await startCheckout(guest, event, 2);
    expect(await tryCard(first, 'timeout_charged')).toEqual({ status: 'timeout' });

    expect(await placeOrder(guest, event, 2)).toMatchObject({ id: first.id, status: 'paid' });
    await drainJobs();
    expect(await sql`select from orders where event_id = ${event.id}`).toHaveLength(1);
  });
});

describe('free events', () => {
  test('give tickets at once, without the provider', async () => {
    const order = await placeOrder(guest, await createEvent(), 3);

    expect(order).toMatchObject({ status: 'paid', amountCents: 0, feeCents: 0 });
    expect(await ticketsOf(guest, order)).toHaveLength(3);
    expect(await refusalOf(guest.invoke('orders/pay', { orderId: order.id }))).toBe('nothing_to_pay');
    expect(await paymentOf(order)).toBeUndefined();
  });

  test('give one person ten live tickets at most', async () => {
    const event = await createEvent();
    const [ticket] = await ticketsOf(guest, await placeOrder(guest, event, 10));
    expect(await refusalOf(placeOrder(guest, event))).toBe('free_ticket_limit');

    await guest.invoke('orders/return-ticket', { ticketId: ticket.id });
    expect(await placeOrder(guest, event)).toMatchObject({ status: 'paid' });
  });
});

describe('refusals', () => {
  test('three tickets are refused when two seats are left, and two are sold', async () => {
    const event = await createEvent({ price_cents: 1500, capacity: 5 });
    await giveTickets(await createPerson(), event, 3);

    expect(await refusalOf(placeOrder(guest, event, 3))).toBe('not_enough_seats');
    expect(await buy(guest, event, 2)).toMatchObject({ status: 'paid' });
    expect(await refusalOf(placeOrder(guest, event))).toBe('sold_out');
  });

  test.each([
    ['event_not_found', { status: 'draft' }],
    ['event_not_found', { status: 'suspended' }],
    ['event_not_found', { visibility: 'private' }],
    ['event_cancelled', { status: 'cancelled' }],
    ['sales_closed', { start_at: inHours(-1) }],
    ['event_ended', { start_at: inHours(-5) }],
    ['age_out_of_range', { age_max: 20 }],
    ['verification_required', { verified_only: true }],
  ])('%s for an event with %j', async (code, columns) => {
    const event = await createEvent(columns);
    expect(await refusalOf(placeOrder(guest, event))).toBe(code);
    expect(await sql`select from orders where event_id = ${event.id}`).toHaveLength(0);
  });

  test('age is judged on the venue’s date, though the birthday has begun in UTC', async () => {
    const year = new Date().getFullYear() + 1;
    const nearly = await createGuest({ birth_date: `${year - 25}-06-12` });
    const inGuadeloupe = (day) =>
      createEvent({ town_code: '97120', age_min: 25, start_at: `${year}-06-${day}T21:00:00-04:00` });

    expect(await refusalOf(placeOrder(nearly, await inGuadeloupe(11)))).toBe('age_out_of_range');
    expect(await placeOrder(nearly, await inGuadeloupe(12))).toMatchObject({ status: 'paid' });
  });

  test('an organiser cannot book their own event', async () => {
    const organiser = await createOrganiser();
    expect(await refusalOf(placeOrder(organiser, await createEvent({ organiser })))).toBe('own_event');
  });

  test('nobody is charged a price other than the one they saw', async () => {
    const event = await createEvent({ price_cents: 2000 });
    expect(await refusalOf(placeOrder(guest, event, 1, { expectedPriceCents: 1500 }))).toBe('price_changed');
  });

  test.each([0, 11, 1.5, '2', null])('a quantity of %j is invalid', async (quantity) => {
    expect(await refusalOf(placeOrder(guest, await createEvent(), quantity))).toBe('invalid_input');
  });

  test('a script is stopped at 60 orders a minute', async () => {
    const event = await createEvent({ price_cents: 1500 });
    await placeOrder(guest, event);
    await sql`update private.rate_counters set uses = 59 where action = 'create_order' and subject = ${guest.id}`;

    await placeOrder(guest, event);
    expect(await refusalOf(placeOrder(guest, event))).toBe('rate_limited');
  });

  test('an order answers to its buyer alone, who cannot mark it paid', async () => {
    const event = await createEvent({ price_cents: 1500 });
    const order = await startCheckout(guest, event);
    const stranger = await createGuest();

    expect(await refusalOf(placeOrder(visitor, event))).toBe('sign_in_required');
    for (const route of ['pay', 'settle', 'abandon']) {
      expect(await refusalOf(stranger.invoke(`orders/${route}`, { orderId: order.id }))).toBe('order_not_found');
    }
    await guest.client.from('orders').update({ status: 'paid' }).eq('id', order.id);
    expect(await orderRow(order)).toMatchObject({ status: 'pending' });
  });
});
