import { expect, test } from '../browser/fixtures.js';
import { signUp } from '../browser/signUp.js';
import { sql } from '../helpers/backend.js';
import { createEvent, giveTickets, VENUE } from '../helpers/events.js';
import { ageOrder, seatsLeft, startCheckout, tryCard } from '../helpers/payments.js';
import { createGuest } from '../helpers/people.js';
import { newWord } from '../helpers/search.js';

const ordersFor = (event) => sql`select * from orders where event_id = ${event.id} order by created_at`;
const qrCodes = (page) => page.getByRole('img', { name: /^QR code/ });

async function checkOut(app, columns) {
  const [guest, event] = await Promise.all([
    createGuest(),
    createEvent({ title: newWord(), price_cents: 1500, ...columns }),
  ]);
  await app.open(`/e/${event.id}`, { as: guest });
  await app.button('Buy').click();
  return { guest, event };
}

async function openSheet(app) {
  await app.button(/^Pay €/).click();
  await expect(app.text('Test mode')).toBeVisible();
}

async function pay(app, answer = /^Pay €/) {
  await openSheet(app);
  await app.button(answer).click();
  await expect(app.text('Test mode')).toBeHidden();
}

test('check 3: with 2 seats left, the quantity stops at 2', async ({ app }) => {
  await checkOut(app, { capacity: 2 });
  await app.button('One ticket more').click();
  await expect(app.button('One ticket more')).toBeDisabled();
  await expect(app.button('Pay €30')).toBeVisible();
  await expect(app.text('no 14-day right of withdrawal')).toBeVisible();
});

test('check 4: paying for 2 tickets gives 2 QR codes, an amount of 3000 and a fee of 240', async ({ app, page }) => {
  const { event } = await checkOut(app);
  await app.button('One ticket more').click();
  await pay(app);
  await expect(app.heading('Ticket 1 of 2')).toBeVisible();
  expect([...(await ordersFor(event))]).toMatchObject([{ status: 'paid', amount_cents: 3000, fee_cents: 240 }]);
  expect((await sql`select sold_count from events where id = ${event.id}`)[0].sold_count).toBe(2);

  await page.goto('/tickets');
  await expect(app.link(event.title)).toContainText('2 tickets');
  await app.link(event.title).click();
  await expect(qrCodes(page)).toHaveCount(2);
  await app.button('Next ticket').click();
  await expect(app.heading('Ticket 2 of 2')).toBeVisible();

  const wallet = page.context().waitForEvent('page');
  await app.button('Add to Wallet').click();
  await expect((await wallet).getByText('Pass added')).toBeVisible();
});

test('check 5: a decline leaves no ticket and frees the seats for a retry 16 minutes later', async ({ app, page }) => {
  const { event } = await checkOut(app, { capacity: 1 });
  await pay(app, 'Simulate a decline');
  await expect(app.text('Your bank declined the payment')).toBeVisible();
  const [declined] = await ordersFor(event);
  await ageOrder(declined, 16);
  expect(await seatsLeft(event)).toBe(1);

  await pay(app);
  await expect(qrCodes(page)).toHaveCount(1);
  expect((await ordersFor(event)).map(({ status }) => status)).toEqual(['failed', 'paid']);
  expect(await sql`select from tickets where order_id = ${declined.id}`).toHaveLength(0);
});

test('a closed sheet and a timeout release the seats, unless the timeout did charge', async ({ app, page }) => {
  const { event } = await checkOut(app, { capacity: 1 });
  await pay(app, 'Close');
  await expect(app.text('Payment cancelled')).toBeVisible();
  await pay(app, 'Simulate a timeout');
  await expect(app.text('Your bank took too long')).toBeVisible();
  expect(await seatsLeft(event)).toBe(1);
  await pay(app, 'Simulate a timeout that did charge');
  await expect(qrCodes(page)).toHaveCount(1);
});

test('a retry after a lost confirmation buys once, even after a restart and with another quantity', async ({
  app,
  page,
}) => {
  const { event } = await checkOut(app);
  const mend = await app.breakCall('orders/settle');
  await pay(app);
  await expect(app.text('We have no answer yet')).toBeVisible();
  await mend();
  await page.reload();
  await app.button('One ticket more').click();
  await app.button(/^Pay €/).click();
  await expect(qrCodes(page)).toHaveCount(1);
  expect(await ordersFor(event)).toHaveLength(1);
});

test('an app closed during payment finds its tickets on reopening', async ({ app, page }) => {
  const { guest, event } = await checkOut(app);
  await openSheet(app);
  await page.goto('about:blank');
  await tryCard(await guest.invoke('orders/pay', { orderId: (await ordersFor(event))[0].id }));
  await page.goto('/tickets');
  await app.link(event.title).click();
  await expect(qrCodes(page)).toHaveCount(1);
});

test('the provider’s own page leads back to the tickets', async ({ app, page }) => {
  const [guest, event] = await Promise.all([createGuest(), createEvent({ price_cents: 1500 })]);
  await app.open('/', { as: guest });
  await page.goto((await startCheckout(guest, event)).pageUrl);
  await app.button('Pay €15').click();
  await expect(qrCodes(page)).toHaveCount(1);
});

test('a private address comes with a free ticket, booked once by a double tap, and goes with its return', async ({
  app,
  page,
}) => {
  const event = await createEvent({ visibility: 'private' });
  await page.goto(`/i/${event.token}`);
  await app.button('Book').click();
  await signUp(app);
  await app.button('Get my ticket').dblclick();
  await expect(app.text(VENUE.address).first()).toBeVisible();
  expect(await ordersFor(event)).toHaveLength(1);

  await app.button('Close').click();
  await expect(app.text(VENUE.address)).toBeVisible();
  await app.button('My ticket').click();
  await app.button('Return this ticket').click();
  await app.button('Return it').click();
  await expect(app.heading('No longer valid')).toBeVisible();
  await app.button('Close').click();
  await expect(app.text('address hidden')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(VENUE.address);
});

test('Guadeloupe’s Friday 21:00 reads as such on the card and the ticket of a phone in Paris', async ({
  app,
  page,
}) => {
  const [{ friday }] = await sql`
    select (date_trunc('week', now() at time zone 'UTC') + interval '18 days 21 hours') at time zone 'America/Guadeloupe' as friday`;
  const [guest, event] = await Promise.all([
    createGuest(),
    createEvent({ title: newWord(), town_code: '97120', venue: { lat: 16.24, lng: -61.53 }, start_at: friday }),
  ]);
  const [ticket] = await giveTickets(guest, event);
  const asWritten = /Fri \d+ \w+ · 21:00 \(Guadeloupe time\)/;
  await app.open(`/search?q=${event.title}`, { as: guest });
  await expect(app.link(event.title)).toContainText(asWritten);
  await page.goto(`/tickets/${ticket.order_id}`);
  await expect(app.text(asWritten).first()).toBeVisible();
});

test('the button gives way to the reason when a person cannot buy', async ({ app }) => {
  const event = await createEvent({ age_min: 60, price_cents: 1000 });
  await app.open(`/e/${event.id}`, { as: await createGuest() });
  await expect(app.text('Your age is outside this event’s range.')).toBeVisible();
  await expect(app.button('Buy')).toBeHidden();
});
