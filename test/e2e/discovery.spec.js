import { demo, expect, test } from '../browser/fixtures.js';
import { pickTown } from '../browser/signUp.js';
import { backend, sql } from '../helpers/backend.js';
import { createEvent, inHours, themeId } from '../helpers/events.js';
import { createGuest } from '../helpers/people.js';
import { newWord } from '../helpers/search.js';

test('two requests draw Home', async ({ app, page }) => {
  const calls = [];
  page.on('request', (request) => request.url().startsWith(backend.url) && calls.push(request.url().split('/v1/')[1]));
  await app.open('/', { as: await createGuest() });
  for (const name of ['Featured', 'Near you']) await expect(app.heading(name)).toBeVisible();
  expect(calls.sort()).toEqual(['places/home', 'rpc/my_account']);
  expect(
    (
      await app
        .link(/Team pick/)
        .first()
        .boundingBox()
    ).y,
  ).toBeLessThan(260);
});

test('Near you follows the device, which sends only a rounded position, then a chosen town', async ({ app, page }) => {
  const { title } = await createEvent({ title: newWord(), town_code: '48095', venue: { lat: 44.518, lng: 3.5 } });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 44.521234, longitude: 3.498765 });
  const asked = page.waitForRequest((request) => request.postData()?.includes('44.52'));
  await app.open('/', { as: await createGuest() });
  expect((await asked).postDataJSON()).toEqual({ lat: 44.521, lng: 3.499 });
  await expect(app.link(title).first()).toContainText('Mende · 300');

  await app.button('Near me. Change place').click();
  await pickTown(app, 'maripasoula', /^Maripasoula/);
  await expect(app.text('Nothing close by yet').first()).toBeVisible();
  await page.reload();
  await expect(app.button('Maripasoula. Change place')).toBeVisible();
});

test('a refused position falls back on the profile’s town', async ({ app, page }) => {
  await page.context().grantPermissions([]);
  await app.open('/', { as: await createGuest() });
  await app.button('Lyon. Change place').click();
  await app.button(/^My location/).click();
  await app.button('Use my location').click();
  await expect(app.text('Lampion has no access to your location')).toBeVisible();
  await app.button('Close').click();
  await expect(app.button('Lyon. Change place')).toBeVisible();
  await expect(app.heading('Near you')).toBeVisible();
});

test('a theme lists its public events by date, survives a reload, and opens one', async ({ app, page }) => {
  const soonest = { theme: 'wellbeing', start_at: inHours(-200), end_at: inHours(5) };
  const { title } = await createEvent({ ...soonest, title: newWord() });
  const hidden = await createEvent({ ...soonest, title: newWord(), visibility: 'private' });
  await app.open('/');
  await app.link(/^Wellbeing/).click();
  await expect(page).toHaveURL('/themes/wellbeing');
  await page.reload();
  await expect(app.heading('Under way')).toBeVisible();
  await expect(app.text(hidden.title)).toBeHidden();

  await app.link(title).click();
  await expect(app.text('Sign in to see the address')).toBeVisible();
  await expect(app.text('It has started, so sales are closed.')).toBeVisible();
  await page.goBack();
  await expect(app.heading('Wellbeing')).toBeVisible();
});

test('a theme with nothing to show says so', async ({ app }) => {
  const guest = await createGuest();
  await sql`
    insert into blocked_organisers (user_id, organiser_id)
    select distinct ${guest.id}::uuid, organiser_id from events where theme_id = ${await themeId('handmade')}`;
  await app.open('/themes/handmade', { as: guest });
  await expect(app.heading('No events in this theme yet')).toBeVisible();
});

test('an event leads to its organiser’s other events, and is shared by its address', async ({ app, page }) => {
  const [event] = await sql`select id from listings where organiser_id = ${demo.malik.id}`;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(`/e/${event.id}`);
  await app.button('Share').click();
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());

  await app.link(/Hosted by Malik/).click();
  await expect(app.heading('Malik')).toBeVisible();
  await expect(app.link(/Jazz à la bougie/)).toBeVisible();
});

test('a screen whose code cannot be fetched says so, and opens on Retry', async ({ app, page }) => {
  await page.route('**/OrganiserScreen-*.js', (route) => route.abort(), { times: 1 });
  await app.open(`/organisers/${demo.malik.id}`);
  await expect(app.heading('No connection')).toBeVisible();
  await app.button('Retry').click();
  await expect(app.heading('Malik')).toBeVisible();
});

test('a theme that was seen opens after a cold start offline', async ({ app }) => {
  await app.open('/', { as: await createGuest() });
  await app.link(/^Sport,/).click();
  await expect(app.text(/^\d+ events$/)).toBeVisible();
  await app.restartOffline();
  await app.link(/^Sport,/).click();
  await expect(app.text(/^\d+ events$/)).toBeVisible();
  await expect(app.text('Offline · showing what is saved')).toBeVisible();
});

test('a theme that was never opened shows its name offline', async ({ app }) => {
  await app.open('/');
  await expect(app.link(/^Sport/)).toBeVisible();
  await app.restartOffline();
  await app.link(/^Sport/).click();
  await expect(app.heading('Sport')).toBeVisible();
});
