import { expect, test } from '../browser/fixtures.js';
import { enterByEmail } from '../browser/signUp.js';
import { notify } from '../helpers/delivery.js';
import { createEvent } from '../helpers/events.js';
import { buy } from '../helpers/payments.js';
import { createGuest, createPerson } from '../helpers/people.js';

const unreadOf = async (person) => (await person.rpc('my_account')).unreadNotifications;

test('the bell counts what is new, each notice opens its screen, and the count clears', async ({ app, page }) => {
  const [guest, event] = await Promise.all([createGuest(), createEvent()]);
  const order = await buy(guest, event, 2);
  await notify(guest, 'refund', event, { amountCents: 1500 });
  await app.open('/', { as: guest });
  await app.button('Notifications, 2 unread').click();
  await expect.poll(() => unreadOf(guest)).toBe(0);

  await app.button(/^You’re going: Jazz à la bougie/).click();
  await expect(page).toHaveURL(`/tickets/${order.id}`);
  await page.goBack();
  await expect(app.text(/^New$/)).toHaveCount(2);
  await app.button(/^Refund: Jazz à la bougie/).click();
  await expect(app.tab('Tickets')).toHaveAttribute('aria-selected', 'true');

  await app.tab('Home').click();
  await app.button('Notifications').click();
  await expect(app.text('Your 2 tickets are ready.')).toBeVisible();
  await expect(app.text(/^New$/)).toHaveCount(0);
});

test('a long inbox pages to its oldest notice, and opens again offline', async ({ app, page }) => {
  const [guest, event] = await Promise.all([createGuest(), createEvent()]);
  for (let week = 1; week <= 35; week++) await notify(guest, 'reminder', event, { title: `Week ${week}.` });
  await app.open('/inbox', { as: guest });
  await app.text('Week 35.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text('Week 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await unreadOf(guest)).toBe(0);

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Week 35.'));
  await app.goOffline();
  await page.reload();
  await expect(app.text('Offline · showing what is saved')).toBeVisible();
  await expect(app.text('Week 35.')).toBeVisible();
});

test('the bell asks a visitor to sign in, then opens their inbox', async ({ app }) => {
  const { email } = await createPerson();
  await app.open('/');
  await app.button('Notifications').click();
  await enterByEmail(app, email);
  await expect(app.heading('Nothing new yet')).toBeVisible();
});
