import { expect, test } from '../browser/fixtures.js';
import { chooseIdentityPictures } from '../browser/pictures.js';
import { openDesk } from '../browser/staffDesk.js';
import { sql } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { createGuest } from '../helpers/people.js';
import { submitIdentity } from '../helpers/safety.js';
import { uniqueWord } from '../helpers/staff.js';

test('check 6: Buy leads an unverified guest to Verify identity; once approved, they buy', async ({
  app,
  otherApp,
}) => {
  const name = uniqueWord();
  const guest = await createGuest({ display_name: name });
  const event = await createEvent({ verified_only: true, price_cents: 1500 });
  await app.open(`/e/${event.id}`, { as: guest });
  await app.button('Buy').click();
  await expect(app.heading('Verify identity')).toBeVisible();
  await expect(app.text(event.title)).toBeVisible();

  await chooseIdentityPictures(app);
  const mendUploads = await app.breakCall('object/identity');
  await app.button('Send for review').click();
  await expect(app.text('The picture could not be sent')).toBeVisible();
  await mendUploads();
  await app.button('Retry').click();
  await expect(app.text('We are checking your pictures')).toBeVisible();

  const desk = await openDesk(await otherApp(), 'verifications');
  await desk.find(name);
  await expect(desk.file.getByAltText('ID photo').last()).toHaveJSProperty('naturalWidth', 900);
  await expect(desk.file.getByAltText('Selfie').last()).toHaveJSProperty('naturalWidth', 600);
  await desk.button('Correct').click();
  await desk.field('Birth date').fill('21051995');
  await desk.button('Save').click();
  await expect(desk.text('21 May 1995').first()).toBeVisible();
  await desk.decide('Approve');
  await expect(desk.text('The identity is verified.')).toBeVisible();

  await app.button('Refresh').click();
  await expect(app.text('Your identity is verified')).toBeVisible();
  await app.button('Back to the event').click();
  await app.button('Buy').click();
  await app.button('Pay €15').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Pay €15' }).click();
  await expect(app.page.getByRole('img', { name: /^QR code/ })).toBeVisible();
});

test('a rejected guest reads the reason in their own language, and can try again', async ({ app, otherApp }) => {
  const guest = await createGuest({ language: 'fr' });
  const desk = await openDesk(await otherApp(), `verifications/${(await submitIdentity(guest)).id}`);
  await desk.decide('Reject');
  await expect(desk.text('Give a reason.')).toBeVisible();
  await desk.button('Expired').click();
  await desk.button('Reject').click();
  await expect(desk.text('The check is rejected.')).toBeVisible();

  await app.open('/identity', { as: guest });
  await expect(app.text('Ce document est périmé')).toBeVisible();
  await expect(app.button('Send for review')).toBeVisible();
});

test('a guest reports an event as unsafe and blocks its organiser, whose events leave Home', async ({ app, page }) => {
  const aurillac = { town_code: '15014' };
  const guest = await createGuest(aurillac);
  const event = await createEvent({ ...aurillac, title: uniqueWord(), venue: { lat: 44.93, lng: 2.44 } });
  await app.open('/', { as: guest });
  await app.text(event.title).first().click();
  await app.button('Report').click();
  await app.button('Send report').click();
  await expect(app.text('Choose a reason.')).toBeVisible();

  await page.getByRole('radio', { name: /^Unsafe/ }).click();
  await expect(page.getByRole('dialog').getByRole('link')).toHaveText([/^17/, /^112/, /^114/]);
  await app.field('Note (optional)').fill('The only exit is locked.');
  await app.button('Send report').click();
  await app.button(/^Block Malik/).click();
  await app.button('Block').click();
  await expect(app.text('You have blocked Malik.')).toBeVisible();
  expect([...(await sql`select reason, note from reports where event_id = ${event.id}`)]).toEqual([
    { reason: 'unsafe', note: 'The only exit is locked.' },
  ]);

  await app.button('Back').click();
  await expect(app.tab('Home')).toBeVisible();
  await expect(app.text(event.title)).toHaveCount(0);
});
