import { eventsOf, pickDayOfNextMonth } from '../browser/eventForm.js';
import { expect, test } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { buy, endEvent, orderRow, refundsOf, ticketsOf, toldOf } from '../helpers/payments.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

test('check 11: cancelling names its cost, then refunds the orders, voids the tickets and tells their holders', async ({
  app,
  page,
}) => {
  const [organiser, ...guests] = await Promise.all([createOrganiser(), createGuest(), createGuest()]);
  const event = await createEvent({ organiser, price_cents: 1500 });
  const orders = [await buy(guests[0], event, 2), await buy(guests[1], event, 1)];
  await app.open('/hosting', { as: organiser });
  await page.getByRole('link', { name: /3 \/ 40 sold.*€45 gross · €41.40 net/ }).click();

  await app.button('Cancel the event').click();
  await expect(app.text('2 people will be told, and 3 tickets will be void. €45 will be refunded')).toBeVisible();
  await app.button('Keep the event').click();
  expect(await eventsOf(organiser)).toMatchObject([{ status: 'published' }]);
  await app.button('Cancel the event').click();
  await app.button('Yes, cancel it').click();
  await expect(app.text('Its tickets are void')).toBeVisible();

  for (const [index, order] of orders.entries()) {
    expect(await orderRow(order)).toMatchObject({ status: 'refunded' });
    await expect.poll(() => refundsOf(order)).toEqual([order.amountCents]);
    expect(await ticketsOf(guests[index], order)).toMatchObject(Array(order.quantity).fill({ status: 'void' }));
    expect(await toldOf(guests[index], 'event_cancelled')).toMatchObject([{ eventId: event.id }]);
  }
  await app.button('Back').click();
  await expect(app.heading('Nothing planned yet')).toBeVisible();
});

test('the dashboard tells what is due from what is held', async ({ app }) => {
  const [organiser, guest] = await Promise.all([createOrganiser(), createPerson()]);
  const due = await createEvent({ organiser, price_cents: 1000, visibility: 'private' });
  const held = await createEvent({ organiser, price_cents: 2500 });
  await Promise.all([giveTickets(guest, due, 2), giveTickets(guest, held)]);
  await sql`update events set status = 'suspended' where id = ${held.id}`;

  await app.open('/hosting', { as: organiser });
  await expect(app.button(/^Next payout.*€18.40$/)).toBeVisible();
  await expect(app.text(/^Due€18.40Held€23Paid€0$/)).toBeVisible();
  await app.button(`Share the link to ${due.title}`).click();
  await expect(app.text(`/i/${due.token}`)).toBeVisible();
});

test('once tickets are out, a stricter rule is refused beside its field and a new place needs consent', async ({
  app,
}) => {
  const [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
  const event = await createEvent({ organiser });
  await giveTickets(guest, event, 3);
  await app.open(`/hosting/events/${event.id}`, { as: organiser });

  await app.button('Edit event').click();
  await app.field('Number of seats').fill('2');
  await app.button('Save changes').click();
  await expect(app.text('Fewer than the seats already taken.')).toBeInViewport();
  await app.button('Close').click();
  await app.button('Leave').click();

  await app.button('Edit event').click();
  await expect(app.field('Number of seats')).toHaveValue('40');
  await app.field('Number of seats').fill('3');
  await app.field('Address').fill('5 quai Saint-Vincent');
  await app.button('Save changes').click();
  await app.button('Save and tell them').click();
  await expect(app.text('3 / 3 booked')).toBeVisible();
  expect(await toldOf(guest, 'event_changed')).toHaveLength(1);
});

test('a past event is hosted again with only a new date', async ({ app, page }) => {
  const organiser = await createOrganiser();
  const { id, title, description } = await createEvent({ organiser });
  await endEvent({ id }, 5);
  await app.open('/hosting', { as: organiser });
  await page.getByRole('radio', { name: /^Past/ }).click();
  await page.getByRole('link', { name: title }).click();
  await app.button(/^Host it again/).click();
  await app.button(/^Start date/).click();
  await pickDayOfNextMonth(app, 20);
  await app.button('Publish').click();

  await expect(app.heading('The lanterns are lit')).toBeVisible();
  expect(await eventsOf(organiser)).toMatchObject([
    { id },
    { title, description, address: '12 rue d’Ivry', local_start: expect.stringMatching(/20T19:00$/) },
  ]);
});
