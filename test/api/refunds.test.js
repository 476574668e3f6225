import { expectBalancedBooks } from '../helpers/audit.js';
import { refusalOf, sql } from '../helpers/backend.js';
import { mailsTo } from '../helpers/delivery.js';
import { createEvent, inHours, VENUE } from '../helpers/events.js';
import { drainJobs } from '../helpers/jobs.js';
import {
  ageOrder,
  buy,
  endEvent,
  orderRow,
  paymentOf,
  placeOrder,
  refundsOf,
  seatsLeft,
  settle,
  startCheckout,
  ticketsOf,
  toldOf,
} from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

let organiser, guest;
beforeEach(async () => ([organiser, guest] = await Promise.all([createOrganiser(), createGuest()])));

async function sell(quantity, columns) {
  const event = await createEvent({ organiser, price_cents: 1500, ...columns });
  const order = await buy(guest, event, quantity);
  return { event, order, tickets: await ticketsOf(guest, order) };
}

const refund = (ticket, more) => organiser.invoke('orders/refund-ticket', { ticketId: ticket.id, ...more });
const giveBack = (ticket, holder = guest) => holder.invoke('orders/return-ticket', { ticketId: ticket.id });
const cancel = (event) => organiser.invoke('orders/cancel-event', { eventId: event.id });
const alter = (event, columns) => sql`update events set ${sql(columns)} where id = ${event.id}`;

describe('a refund by the organiser', () => {
  test('3 × €10.05 refunded one by one returns 1005 each, and the fee as 80, 81 and 80', async () => {
    const { event, order, tickets } = await sell(3, { price_cents: 1005 });
    expect(order.feeCents).toBe(241);

    const steps = [];
    for (const ticket of tickets) {
      expect(await refund(ticket)).toEqual({ refundCents: 1005 });
      steps.push(await settle(guest, order));
    }
    expect(steps).toMatchObject([
      { status: 'paid', feeCents: 161 },
      { status: 'paid', feeCents: 80 },
      { status: 'refunded', feeCents: 0 },
    ]);
    await drainJobs();
    expect(await refundsOf(order)).toEqual([1005, 1005, 1005]);
    expect(await expectBalancedBooks(event)).toBe(0);
  });

  test('returns the price paid, frees the seat and tells the holder', async () => {
    const { event, order, tickets } = await sell(1, { capacity: 1 });
    await alter(event, { price_cents: 2000 });
    await refund(tickets[0]);
    await drainJobs();

    expect(await refundsOf(order)).toEqual([1500]);
    expect(await ticketsOf(guest, order)).toMatchObject([{ status: 'refunded' }]);
    expect(await toldOf(guest, 'refund')).toMatchObject([{ eventId: event.id, amountCents: 1500 }]);
    expect(await buy(guest, event)).toMatchObject({ status: 'paid', amountCents: 2000 });
  });

  test('can bar the guest, which also ends the order that they have under way', async () => {
    const { event, tickets } = await sell(1);
    const underWay = await startCheckout(guest, event);
    await refund(tickets[0], { bar: true });

    expect(await settle(guest, underWay)).toMatchObject({ status: 'failed' });
    expect(await refusalOf(placeOrder(guest, event))).toBe('guest_barred');
  });

  test('is for that event’s organiser alone', async () => {
    const { tickets } = await sell(1);
    for (const person of [guest, await createOrganiser()]) {
      const attempt = person.invoke('orders/refund-ticket', { ticketId: tickets[0].id });
      expect(await refusalOf(attempt)).toBe('ticket_not_found');
    }
  });

  test('takes away the private address that came with the ticket', async () => {
    const event = await createEvent({ organiser, price_cents: 1500, visibility: 'private' });
    async function addressesSeen() {
      const { venue } = (await guest.invoke('invitations/open', { token: event.token })).event;
      const { data: rows } = await guest.client.from('event_addresses').select().eq('event_id', event.id);
      return [venue?.address, rows[0]?.address].filter(Boolean);
    }
    expect(await addressesSeen()).toEqual([]);
    await startCheckout(guest, event);
    expect(await addressesSeen()).toEqual([]);

    const [first, last] = await ticketsOf(guest, await buy(guest, event, 2));
    await refund(first);
    expect(await addressesSeen()).toEqual([VENUE.address, VENUE.address]);
    await refund(last);
    expect(await addressesSeen()).toEqual([]);
  });
});

describe('a return by the holder', () => {
  test('frees the seat of a free ticket that is theirs and unused', async () => {
    const { event, tickets } = await sell(2, { price_cents: 0, capacity: 2 });
    await sql`update tickets set status = 'used', checked_in_at = now() where id = ${tickets[1].id}`;

    expect(await refusalOf(giveBack(tickets[0], organiser))).toBe('ticket_not_found');
    expect(await refusalOf(giveBack(tickets[1]))).toBe('ticket_not_returnable');
    expect(await giveBack(tickets[0])).toEqual({ refundCents: 0 });
    expect(await giveBack(tickets[0])).toEqual({ refundCents: 0 });
    expect(await seatsLeft(event)).toBe(1);
  });

  test('refunds a paid ticket only if the date or place changed after it was bought', async () => {
    const { event, order, tickets } = await sell(1);
    expect(await refusalOf(giveBack(tickets[0]))).toBe('ticket_not_returnable');

    await alter(event, { rescheduled_at: new Date() });
    const [boughtKnowingly] = await ticketsOf(guest, await buy(guest, event));
    expect(await refusalOf(giveBack(boughtKnowingly))).toBe('ticket_not_returnable');
    expect(await giveBack(tickets[0])).toEqual({ refundCents: 1500 });
    await drainJobs();
    expect(await refundsOf(order)).toEqual([1500]);
  });

  test('closes at the start, unless the change is less than 48 hours old', async () => {
    const { event, order, tickets } = await sell(1);
    await ageOrder(order, 100 * 60);

    await alter(event, { start_at: inHours(-1), rescheduled_at: inHours(-49) });
    expect(await refusalOf(giveBack(tickets[0]))).toBe('ticket_not_returnable');
    await alter(event, { rescheduled_at: inHours(-47) });
    expect(await giveBack(tickets[0])).toEqual({ refundCents: 1500 });
  });
});

describe('cancelling', () => {
  test('names what it will cost, then refunds the orders, voids the tickets and tells each holder once', async () => {
    const { event, order, tickets } = await sell(3);
    const other = await createGuest();
    const orders = [order, await buy(guest, event), await buy(other, event, 2)];
    const underWay = await startCheckout(await createGuest(), event);
    await refund(tickets[0]);

    const cost = { people: 2, tickets: 5, refundCents: 7500 };
    expect(await organiser.invoke('orders/cancel-preview', { eventId: event.id })).toEqual(cost);
    await drainJobs();
    expect(await cancel(event)).toEqual(cost);
    await cancel(event);
    await drainJobs();

    expect(await Promise.all(orders.map(refundsOf))).toEqual([[1500, 3000], [1500], [3000]]);
    expect(await Promise.all(orders.map(orderRow))).toMatchObject(orders.map(() => ({ status: 'refunded' })));
    expect(await ticketsOf(other, orders[2])).toMatchObject([{ status: 'void' }, { status: 'void' }]);
    expect(await toldOf(guest, 'event_cancelled')).toMatchObject([{ quantity: 3, amountCents: 4500 }]);
    expect(await toldOf(other, 'event_cancelled')).toMatchObject([{ quantity: 2, amountCents: 3000 }]);
    expect((await mailsTo(other)).at(-1).text).toContain('refunded €30');
    expect(await paymentOf(underWay)).toMatchObject({ status: 'cancelled' });
    expect(await expectBalancedBooks(event)).toBe(0);
  });

  test('is refused to others, for a draft, and for an ended event with nothing to refund', async () => {
    const { event } = await sell(1, { price_cents: 0 });
    for (const route of ['cancel-preview', 'cancel-event']) {
      expect(await refusalOf(guest.invoke(`orders/${route}`, { eventId: event.id }))).toBe('event_not_found');
    }
    expect(await refusalOf(cancel(await createEvent({ organiser, status: 'draft' })))).toBe('event_draft');
    await endEvent(event, 1);
    expect(await refusalOf(cancel(event))).toBe('event_ended');
  });

  test('is the only thing that refunds tickets given up with an account', async () => {
    const { event, order } = await sell(2, { capacity: 3 });
    await startCheckout(guest, event);
    await guest.invoke('account/delete');
    await drainJobs();
    expect(await seatsLeft(event)).toBe(3);
    expect(await refundsOf(order)).toEqual([]);

    await cancel(event);
    await drainJobs();
    expect(await refundsOf(order)).toEqual([3000]);
  });
});
