import { expect, test } from '../browser/fixtures.js';
import { enterByEmail, fillProfile, pickTown, signUp } from '../browser/signUp.js';
import { sql } from '../helpers/backend.js';
import { drawJpeg } from '../helpers/files.js';
import { codeMailedTo, createGuest, createPerson, newEmail } from '../helpers/people.js';

const profileOf = async (email) => (await sql`select * from profiles where email = ${email}`)[0];

test('check 1: setup is blocked with an age message for someone born 17 years ago', async ({ app, page }) => {
  await page.goto('/');
  const email = await enterByEmail(app);
  await fillProfile(app, { birthDate: `01/01/${new Date().getFullYear() - 17}` });

  await expect(app.text('You must be 18 or older to use Lampion.')).toBeVisible();
  await expect(app.field('Display name')).toHaveValue('Camille');
  expect(await profileOf(email)).toBeUndefined();
});

test('a new person signs up, lands on Home, and is still signed in after a restart', async ({ app, page }) => {
  await page.goto('/');
  const email = await signUp(app, { name: '  Zoé ', birthDate: '29021996' });
  await expect(app.tab('Home')).toHaveAttribute('aria-selected', 'true');
  expect(await profileOf(email)).toMatchObject({
    display_name: 'Zoé',
    birth_date: new Date('1996-02-29'),
    language: 'en',
  });

  await page.reload();
  await app.tab('Profile').click();
  await expect(app.heading('Zoé')).toBeVisible();
});

test('a wrong code is explained and offers a new one, which signs in', async ({ app, page }) => {
  const { email } = await createPerson();
  await page.goto('/');
  await app.field('E-mail address').fill(` ${email.toUpperCase()} `);
  await app.button('Send my code').click();
  await expect(app.button(/^Resend the code in/)).toBeDisabled();
  await app.field('Code').fill('0000000');
  await expect(app.text('This code is wrong or has expired')).toBeVisible();

  await expect(async () => {
    await app.button('Resend the code').click();
    await expect(app.text('A new code is on its way.')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await app.field('Code').pressSequentially(await codeMailedTo(email));
  await app.button('Sign in').click();
  await expect(app.tab('Home')).toBeVisible();
});

test('an unreachable service asks to try again, keeps the address and creates nothing', async ({ app, page }) => {
  const email = newEmail();
  await page.goto('/');
  await app.goOffline();
  await app.field('E-mail address').fill(email);
  await app.button('Send my code').click();
  await expect(app.text('Lampion cannot be reached')).toBeVisible();
  expect(await sql`select from auth.users where email = ${email}`).toHaveLength(0);

  await app.goOnline();
  await app.button('Send my code').click();
  await expect(app.text(email)).toBeVisible();
});

test('someone who looks around first is not greeted by Welcome again', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Look around first').click();
  await expect(app.tab('Home')).toBeVisible();
  await page.goto('/');
  await expect(app.tab('Home')).toBeVisible();
});

test('a profile keeps what was typed through a failed upload, then saves its name, town and photo', async ({
  app,
  page,
}) => {
  const guest = await createGuest();
  await app.open('/profile', { as: guest });
  await app.button('Edit profile').click();
  await app.field('Display name').fill('Camille B.');
  await app.button(/^City/).click();
  await pickTown(app, 'st etienne', /^Saint-Étienne Loire/);
  const chooser = page.waitForEvent('filechooser');
  await app.button('Add a photo (optional)').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await drawJpeg(900, 600) });
  await expect(app.button('Change photo')).toBeVisible();

  const mend = await app.breakCall('/object/avatars');
  await app.button('Save').click();
  await expect(app.text('The picture could not be sent')).toBeVisible();
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await mend();
  await app.button('Save').click();

  await expect(app.heading('Camille B.')).toBeVisible();
  expect(await profileOf(guest.email)).toMatchObject({
    city: 'Saint-Étienne',
    photo_url: expect.stringMatching(/\.jpg$/),
  });
});

test('signing out, even offline, leaves nothing of the account on the device', async ({ app, page }) => {
  const guest = await createGuest({ display_name: 'Philomène' });
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await app.open('/profile', { as: guest });
  await expect.poll(stored).toContain('Philomène');

  await app.goOffline();
  await app.button('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.button('Sign in')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Philomène|${guest.id}|${guest.email}`));
});
