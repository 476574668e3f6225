import fc from 'fast-check';
import { expectBalancedBooks } from '../helpers/audit.js';
import { sql } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { drainJobs, runJobs } from '../helpers/jobs.js';
import {
  ageOrder,
  buy,
  endEvent,
  healProvider,
  payoutsOf,
  settle,
  startCheckout,
  tellProvider,
  tryCard,
} from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

const FAIR_REFUSALS = [
  'sold_out',
  'not_enough_seats',
  'event_cancelled',
  'nothing_to_pay',
  'ticket_not_returnable',
  'ticket_void',
];

async function onSomeTicket({ event, guest, pick }, person, route) {
  const tickets =
    await sql`select id from tickets where event_id = ${event.id} and holder_id = ${guest.id} order by serial`;
  if (tickets.length > 0) await person.invoke(route, { ticketId: tickets[pick % tickets.length].id });
}

/** What may happen, and how often. A guest's `sheet` stays open through other steps, so it can be paid at any point. */
const ACTIONS = {
  buy: [6, ({ guest, event, quantity }) => buy(guest, event, quantity)],
  decline: [2, ({ guest, event, quantity }) => buy(guest, event, quantity, 'decline')],
  openSheet: [5, async ({ guest, event, quantity }) => (guest.sheet = await startCheckout(guest, event, quantity))],
  paySheet: [4, ({ guest }) => guest.sheet && tryCard(guest.sheet)],
  pollSheet: [1, ({ guest }) => guest.sheet && settle(guest, guest.sheet)],
  closeSheet: [1, ({ guest }) => guest.sheet && guest.invoke('orders/abandon', { orderId: guest.sheet.id })],
  outstayHold: [4, ({ guest }) => guest.sheet && ageOrder(guest.sheet, 16)],
  tick: [1, () => runJobs()],
  refund: [5, (step) => onSomeTicket(step, step.organiser, 'orders/refund-ticket')],
  giveBack: [3, (step) => onSomeTicket(step, step.guest, 'orders/return-ticket')],
  reprice: [2, ({ event, price }) => sql`update events set price_cents = ${price} where id = ${event.id}`],
  reschedule: [2, ({ event }) => sql`update events set rescheduled_at = now() where id = ${event.id}`],
  cancel: [1, ({ organiser, event }) => organiser.invoke('orders/cancel-event', { eventId: event.id })],
};

const paidPrice = fc.integer({ min: 100, max: 50_000 });
const anyStep = fc.record({
  action: fc.oneof(...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))),
  who: fc.nat(1),
  quantity: fc.integer({ min: 1, max: 4 }),
  pick: fc.nat(20),
  price: fc.option(paidPrice, { nil: 0 }),
});

async function play(price, steps) {
  const [organiser, ...guests] = await Promise.all([createOrganiser(), createGuest(), createGuest()]);
  const event = await createEvent({ organiser, price_cents: price, capacity: 10 });
  let net;

  for (const step of steps) {
    const [, act] = ACTIONS[step.action];
    try {
      await act({ ...step, organiser, event, guest: guests[step.who] });
    } catch (error) {
      if (!FAIR_REFUSALS.includes(error.code)) throw error;
    }
    await tellProvider('release-webhooks');
    await drainJobs();
    net = await expectBalancedBooks(event);
  }

  await endEvent(event, 49);
  await runJobs();
  expect(await payoutsOf(event)).toEqual(net > 0 ? [net] : []);
}

afterEach(healProvider);

test('seats and cents agree with the provider’s books after every step of a random history', async () => {
  await tellProvider('webhooks', { mode: 'hold' });
  const history = fc.array(anyStep, { minLength: 30, maxLength: 30 });
  await fc.assert(fc.asyncProperty(paidPrice, history, play), { numRuns: 10, unbiased: true, endOnFailure: true });
});
