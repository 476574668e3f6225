import { expect, test } from '../browser/fixtures.js';
import { refusalOf } from '../helpers/backend.js';
import { giveCrowd } from '../helpers/crowd.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { buy, placeOrder, refundsOf } from '../helpers/payments.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

test('a guest beyond the first page is reached by scrolling or by name, checked in, and the check-in undone', async ({
  app,
  page,
}) => {
  const organiser = await createOrganiser();
  const event = await createEvent({ organiser, capacity: 100 });
  await giveCrowd(event, 70);
  await giveTickets(await createPerson({ display_name: 'Zoé Vœgelé' }), event);
  await app.open(`/door/${event.id}/attendees`, { as: organiser });
  await app.text('0 / 71 arrived').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text('Zoé Vœgelé')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await app.field('Name or ticket number').fill('VOEGELE zoe');
  await expect(page.getByRole('radio', { name: 'All 1', exact: true })).toBeVisible();
  await app.button('Check in Zoé Vœgelé, no. 71').click();
  await expect(page.getByRole('radio', { name: 'Arrived 1' })).toBeVisible();
  await app.button('Undo').click();
  await expect(page.getByRole('radio', { name: 'Arrived 0' })).toBeVisible();

  await app.button('Check in Zoé Vœgelé, no. 71').click();
  await expect(app.text('Zoé Vœgelé can come in')).toBeVisible();
  await app.field('Name or ticket number').fill('xqzvw');
  await app.button('Show everyone').click();
  await page.getByRole('radio', { name: 'Arrived 1' }).click();
  await expect(app.text('1 / 71 arrived')).toBeVisible();
  await app.button(/^Zoé Vœgelé/).click();
  await app.button('Undo the check-in').click();
  await expect(app.text('0 / 71 arrived')).toBeVisible();
});

test('checking in someone whom another phone has just admitted says so', async ({ app }) => {
  const organiser = await createOrganiser();
  const event = await createEvent({ organiser });
  const [ticket] = await giveTickets(await createPerson(), event);
  await app.open(`/door/${event.id}/attendees`, { as: organiser });
  await expect(app.button('Check in Camille, no. 1')).toBeVisible();
  await organiser.invoke('door/check-in', { ticketId: ticket.id, scanId: crypto.randomUUID() });
  await app.button('Check in Camille, no. 1').click();
  await expect(app.text(/^Already used · Checked in at/)).toBeVisible();
  await expect(app.text('1 / 1 arrived')).toBeVisible();
});

test('one ticket of two is refunded and its holder barred, after a failure that keeps the choice', async ({
  app,
  page,
}) => {
  const [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  const event = await createEvent({ organiser, price_cents: 1500 });
  const order = await buy(guest, event, 2);
  await app.open(`/door/${event.id}/attendees`, { as: organiser });
  await app.button(/Ticket 2 of 2/).click();
  await page.getByRole('switch', { name: 'Also bar from booking again' }).click();

  const mend = await app.breakCall('refund-ticket');
  await app.button('Refund €15').click();
  await app.button('Refund').click();
  await expect(app.text('Something went wrong on our side')).toBeVisible();
  await mend();
  await app.button('Refund €15').click();
  await expect(app.text('Camille will not be able to book this event again.')).toBeVisible();
  await app.button('Refund').click();

  await expect(app.button(/Ticket 2 of 2 · Barred Refunded/)).toBeVisible();
  await expect(app.text('0 / 1 arrived')).toBeVisible();
  await expect.poll(() => refundsOf(order)).toEqual([1500]);
  expect(await refusalOf(placeOrder(guest, event))).toBe('guest_barred');
});

test('a barred guest is unbarred from their refunded ticket', async ({ app }) => {
  const [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  const event = await createEvent({ organiser });
  const [ticket] = await giveTickets(guest, event);
  await organiser.invoke('orders/refund-ticket', { ticketId: ticket.id, bar: true });

  await app.open(`/door/${event.id}/attendees`, { as: organiser });
  await app.button(/No\. 1 · Barred/).click();
  await app.button('Allow booking again').click();

  await expect(app.text('Camille can book this event again.')).toBeVisible();
  await expect(app.text('No. 1 · Barred')).toBeHidden();
});
