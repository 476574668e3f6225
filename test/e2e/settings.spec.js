import { expect, test } from '../browser/fixtures.js';
import { enterByEmail, fillProfile } from '../browser/signUp.js';
import { service, sql } from '../helpers/backend.js';
import { givePhone, notify, pushesTo } from '../helpers/delivery.js';
import { createEvent } from '../helpers/events.js';
import { buy, orderRow, refundsOf, ticketsOf } from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

const profileOf = async ({ id }) => (await sql`select * from profiles where id = ${id}`)[0];

async function deleteAccount(app) {
  await app.button('Delete my account').click();
  await app.button('Delete for good').click();
  await expect(app.text('Your account has been deleted.')).toBeVisible();
}

test('a toggle silences its pushes but never a refund’s, and goes back when it cannot be saved', async ({
  app,
  page,
}) => {
  const [guest, event] = await Promise.all([createGuest(), createEvent()]);
  const phone = await givePhone(guest);
  const toggle = (name) => page.getByRole('switch', { name });
  await app.open('/settings', { as: guest });
  await toggle('Reminders').click();
  await toggle('Bookings').click();
  await expect.poll(async () => (await profileOf(guest)).muted_topics.sort()).toEqual(['bookings', 'reminders']);

  for (const kind of ['reminder', 'purchase', 'refund']) await notify(guest, kind, event, { amountCents: 900 });
  await expect(async () => {
    await service.invoke('jobs/drain');
    expect(await pushesTo(phone)).toMatchObject([{ title: 'Refund: Jazz à la bougie' }]);
  }).toPass();

  await app.goOffline();
  await toggle('Reminders').click();
  await expect(app.text('This needs the network.')).toBeVisible();
  await expect(toggle('Reminders')).not.toBeChecked();
});

test('the chosen language outlives a restart and reaches the server, until the device’s is chosen again', async ({
  app,
  page,
}) => {
  const guest = await createGuest();
  await app.open('/settings', { as: guest });
  await app.button(/^Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(async () => (await profileOf(guest)).language).toBe('fr');

  await page.reload();
  await app.button(/^Langue/).click();
  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
  await page.getByRole('radio', { name: 'Comme cet appareil' }).click();
  await expect(app.heading('Settings')).toBeVisible();
});

test('a visitor has the language and About, with the version and the data’s credits', async ({ app, page }) => {
  await app.open('/settings');
  await expect(app.button(/^Language/)).toBeVisible();
  await expect(page.getByRole('switch').or(app.button('Delete account'))).toHaveCount(0);
  await app.button('About').click();
  for (const words of [/^Version \d+\.\d+\.\d+$/, 'GeoNames · CC BY 4.0', 'Licence Ouverte', 'Natural Earth']) {
    await expect(app.text(words)).toBeVisible();
  }
});

test('an organiser is unblocked, and signing out leaves nothing of the account on the device', async ({
  app,
  page,
}) => {
  const [guest, organiser] = await Promise.all([createGuest(), createOrganiser()]);
  await guest.invoke('safety/block', { organiserId: organiser.id });
  await app.open('/settings', { as: guest });
  await app.button('Blocked organisers').click();
  await app.button('Unblock Malik').click();
  await expect(app.heading('Nobody is blocked')).toBeVisible();
  expect(await guest.rpc('my_blocked_organisers')).toEqual([]);

  await app.button('Back').click();
  await app.button(/^Sign out/).click();
  await app.button('Sign out').click();
  await expect(app.button('Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(guest.id);
});

test('a guest with a refunded order is deleted, the order kept, and the e-mail starts a blank account', async ({
  app,
}) => {
  const [guest, organiser] = await Promise.all([createGuest(), createOrganiser()]);
  const order = await buy(guest, await createEvent({ organiser, price_cents: 1500 }), 1);
  await organiser.invoke('orders/refund-ticket', { ticketId: (await ticketsOf(guest, order))[0].id });
  await buy(guest, await createEvent({ organiser, title: 'Bal swing', price_cents: 800 }), 2);

  await app.open('/settings', { as: guest });
  await app.button('Delete account').click();
  await expect(app.heading('You give up 2 tickets')).toBeVisible();
  await expect(app.text('2 tickets · €16 paid')).toBeVisible();
  await deleteAccount(app);
  expect(await profileOf(guest)).toMatchObject({ email: null, display_name: null });
  expect(await orderRow(order)).toMatchObject({ status: 'refunded', user_id: guest.id });

  await app.tab('Profile').click();
  await app.button('Sign in').click();
  await enterByEmail(app, guest.email);
  await fillProfile(app, { name: 'Sacha' });
  await expect(app.heading('Sacha')).toBeVisible();
  expect(
    await sql`select from orders join profiles on profiles.id = user_id where email = ${guest.email}`,
  ).toHaveLength(0);
});

test('an organiser sees who will be refunded before leaving, and they are', async ({ app }) => {
  const [guest, organiser] = await Promise.all([createGuest(), createOrganiser()]);
  const order = await buy(guest, await createEvent({ organiser, price_cents: 1500 }), 2);
  await app.open('/settings/delete-account', { as: organiser });
  await expect(app.heading('Your event will be cancelled')).toBeVisible();
  await expect(app.text('1 guest · €30 will be refunded')).toBeVisible();
  await deleteAccount(app);
  await expect.poll(() => refundsOf(order)).toEqual([3000]);
});
