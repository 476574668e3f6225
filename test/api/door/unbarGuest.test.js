import { refusalOf } from '../../helpers/backend.js';
import { createEvent, giveTickets } from '../../helpers/events.js';
import { placeOrder } from '../../helpers/payments.js';
import { createGuest, createOrganiser } from '../../helpers/people.js';

let organiser;
let guest;
let event;
let ticket;

/** Resolves to the ticket that was refunded to bar `holder` from `targetEvent`. */
async function barGuest(holder, targetEvent) {
  const [refundedTicket] = await giveTickets(holder, targetEvent);
  await organiser.invoke('orders/refund-ticket', { ticketId: refundedTicket.id, bar: true });
  return refundedTicket;
}

const unbarGuest = (caller) => caller.invoke('orders/unbar-guest', { ticketId: ticket.id });

beforeEach(async () => {
  [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  event = await createEvent({ organiser });
  ticket = await barGuest(guest, event);
});

test('list_attendees flags the ticket of a barred guest', async () => {
  const { attendees } = await organiser.rpc('list_attendees', { event_id: event.id });
  expect(attendees).toMatchObject([{ id: ticket.id, isHolderBarred: true }]);
});

test('an unbarred guest can book again', async () => {
  await unbarGuest(organiser);
  expect(await placeOrder(guest, event)).toMatchObject({ status: 'paid' });
});

test('unbarring is idempotent', async () => {
  await unbarGuest(organiser);
  expect(await unbarGuest(organiser)).toEqual({});
});

test('other guests stay barred from the event', async () => {
  const otherGuest = await createGuest();
  await barGuest(otherGuest, event);
  await unbarGuest(organiser);
  expect(await refusalOf(placeOrder(otherGuest, event))).toBe('guest_barred');
});

test('the guest stays barred from other events', async () => {
  const otherEvent = await createEvent({ organiser });
  await barGuest(guest, otherEvent);
  await unbarGuest(organiser);
  expect(await refusalOf(placeOrder(guest, otherEvent))).toBe('guest_barred');
});

test('a guest cannot unbar themselves', async () => {
  expect(await refusalOf(unbarGuest(guest))).toBe('ticket_not_found');
});
