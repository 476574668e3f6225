import sharp from 'sharp';
import { becomeOrganiser, choosePhoto, eventsOf, fillEvent, pickHour, sheetClosed } from '../browser/eventForm.js';
import { expect, test } from '../browser/fixtures.js';
import { backend } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { drawJpeg } from '../helpers/files.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

const WITHOUT_BANK = { payout_status: 'none', payout_account_id: null };

/** Stored on its side with a GPS tag, as a phone held upright saves it. Seen upright, its top half is white. */
const drawSidewaysPhoto = () =>
  sharp({ create: { width: 1500, height: 2000, channels: 3, background: 'white' } })
    .extend({ right: 1500, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 46/1 35/1' } })
    .jpeg()
    .toBuffer();

const storedCover = async (path) =>
  sharp(await (await fetch(`${backend.url}/storage/v1/object/public/covers/${path}`)).arrayBuffer());

test('check 2: without a bank account a €10 event is refused with a prompt, and a free one is published', async ({
  app,
}) => {
  const organiser = await createOrganiser(WITHOUT_BANK);
  await app.open('/hosting/edit', { as: organiser });
  await fillEvent(app, { title: 'Guitare manouche', price: '10' });
  await expect(app.text('You receive €9.20 a ticket')).toBeVisible();
  await app.button('Publish').click();

  await expect(app.button('Set up payouts')).toBeVisible();
  expect(await eventsOf(organiser)).toHaveLength(0);

  await app.button('Not now').click();
  await app.field('Price per ticket').fill('0');
  await app.button('Publish').click();
  await expect(app.heading('The lanterns are lit')).toBeVisible();
  expect(await eventsOf(organiser)).toMatchObject([{ status: 'published', price_cents: 0, address: '12 rue d’Ivry' }]);
});

test('a paid event waits through bank onboarding, whatever the provider says, and is then published', async ({
  app,
}) => {
  const guest = await createGuest();
  await app.open('/hosting/edit', { as: guest });
  await becomeOrganiser(app);
  await fillEvent(app, { title: 'Nuit du swing', price: '8,50' });
  await pickHour(app, /^Start time/, '22');
  await pickHour(app, /^End time/, '04');
  await app.button('Publish').click();
  await app.button('Set up payouts').click();

  for (const [action, decision, status] of [
    ['Add my bank account', 'Leave it pending', /^Pending$/],
    ['Continue with the provider', 'Restrict the account', /^Restricted$/],
    ['Sort it out with the provider', 'Activate the account', /^Active$/],
  ]) {
    await app.button(action).click();
    await app.button(decision).click();
    await expect(app.text(status)).toBeVisible();
  }
  await app.button('Back to my event').click();
  await app.button('Publish').click();

  await expect(app.heading('The lanterns are lit')).toBeVisible();
  expect(await eventsOf(guest)).toMatchObject([
    {
      title: 'Nuit du swing',
      price_cents: 850,
      local_start: expect.stringMatching(/15T22:00$/),
      local_end: expect.stringMatching(/16T04:00$/),
    },
  ]);
});

test('a sideways photo is stored upright without its GPS tag, and a text file is refused', async ({ app }) => {
  const organiser = await createOrganiser();
  await app.open('/hosting/edit', { as: organiser });
  await app.field('Title').fill('Pique-nique');
  await choosePhoto(app, 'Choose a photo', Buffer.from('Not a picture'));
  await expect(app.text('This file is not a picture')).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Pique-nique');

  await choosePhoto(app, 'Choose a photo', await drawSidewaysPhoto());
  await expect(app.button('Change photo')).toBeVisible();
  await app.button('Save draft').click();
  await expect(app.text('Draft saved.')).toBeVisible();

  const [{ cover_url: path }] = await eventsOf(organiser);
  for (const [file, width] of [
    [path, 1280],
    [path.replace('.jpg', '-card.jpg'), 560],
  ]) {
    const cover = await storedCover(file);
    const { exif, orientation, ...size } = await cover.metadata();
    expect(size).toMatchObject({ width, height: width * 0.75 });
    expect(exif ?? orientation).toBeUndefined();
    const greys = await cover.greyscale().raw().toBuffer();
    expect({ topRight: greys[width - 1], bottomLeft: greys.at(-width) }).toEqual({ topRight: 255, bottomLeft: 0 });
  }
});

test('a failed upload, a lost network and a closed app lose nothing, and a double tap makes one event', async ({
  app,
  page,
}) => {
  const organiser = await createOrganiser();
  await app.open('/hosting/edit', { as: organiser });
  await fillEvent(app, { title: 'Chorale de quartier' });
  const mend = await app.breakCall('/object/covers');
  await choosePhoto(app, 'Choose a photo', await drawJpeg(900, 600));
  await expect(app.text('The picture could not be sent')).toBeVisible();
  await mend();
  await app.button('Retry').click();
  await expect(app.text(/^Your photo$/)).toBeVisible();

  await app.goOffline();
  await app.button('Publish').click();
  await expect(app.text('This needs the network')).toBeVisible();
  await app.goOnline();

  await page.goto('/hosting');
  await app.button(/^Chorale de quartier/).click();
  await app.button('Publish').dblclick();
  await expect(app.heading('The lanterns are lit')).toBeVisible();
  expect(await eventsOf(organiser)).toMatchObject([
    { title: 'Chorale de quartier', venue_name: 'Chez Camille', cover_url: expect.stringMatching(/\.jpg$/) },
  ]);

  await app.button('Go to the dashboard').click();
  await expect(page.getByRole('link', { name: /^Chorale de quartier/ })).toBeVisible();
  await app.button('Create').click();
  await expect(app.field('Title')).toHaveValue('');
});

test('a cover photo whose upload failed is uploaded after an app restart', async ({ app, page }) => {
  const organiser = await createOrganiser();
  await app.open('/hosting/edit', { as: organiser });
  const restoreUploads = await app.breakCall('/object/covers');
  await choosePhoto(app, 'Choose a photo', await drawJpeg(800, 600));
  await expect(app.text('Photo not sent')).toBeVisible();

  await restoreUploads();
  await page.reload();
  await expect(app.text(/^Your photo$/)).toBeVisible();
  await app.button('Save draft').click();
  await expect(app.text('Draft saved.')).toBeVisible();

  const [event] = await eventsOf(organiser);
  const cover = await storedCover(event.cover_url);
  expect(await cover.metadata()).toMatchObject({ width: 800, height: 600 });
});

test('closing an edit whose only change is a pending cover photo asks for confirmation', async ({ app }) => {
  const organiser = await createOrganiser();
  const event = await createEvent({ organiser });
  await app.open(`/hosting/edit/${event.id}`, { as: organiser });
  await app.breakCall('/object/covers');
  await choosePhoto(app, 'Choose a photo', await drawJpeg(800, 600));
  await expect(app.text('Photo not sent')).toBeVisible();

  await app.button('Close').click();
  await expect(app.text('Leave without saving?')).toBeVisible();
});

test.describe('with an approximate device location', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 48.11134, longitude: -1.68002, accuracy: 3000 } });

  let organiser;

  test.beforeEach(async ({ app }) => {
    organiser = await createOrganiser();
    await app.open('/hosting/edit', { as: organiser });
    await app.button(/^Town/).click();
    await app.button(/^I am here/).click();
    await sheetClosed(app);
  });

  test('"I am here" selects the town without an exact point', async ({ app }) => {
    await app.button('Save draft').click();
    await expect(app.text('Draft saved.')).toBeVisible();
    expect(await eventsOf(organiser)).toMatchObject([{ city: 'Rennes', point_is_approximate: true }]);
  });

  test('the pin sheet explains why it cannot use the location', async ({ app }) => {
    await app.button(/^Place the pin/).click();
    await app.button('I am here').click();
    await expect(app.text('Your phone only gives a rough location')).toBeVisible();
  });
});

test('an incomplete event says what it lacks, and is saved, reopened and deleted as a draft', async ({
  app,
  page,
  context,
}) => {
  const organiser = await createOrganiser();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.11134, longitude: -1.68002 });
  await app.open('/hosting/edit', { as: organiser });
  await app.field('Title').fill('Galettes');
  await app.button(/^Town/).click();
  await app.button(/^I am here/).click();
  await sheetClosed(app);
  await app.field('Price per ticket').fill('0,50');
  await app.button('Publish').click();
  await expect(app.text('Choose a theme.')).toBeInViewport();
  await expect(app.text('Give the venue a name.')).toBeVisible();
  await expect(app.text('Free, or from €1 to €500.')).toBeVisible();

  await app.field('Price per ticket').fill(' 12 € ');
  await app.button('Save draft').click();
  await page.getByRole('link', { name: /^Galettes/ }).click();
  await expect(app.field('Price per ticket')).toHaveValue('12');
  expect(await eventsOf(organiser)).toMatchObject([{ status: 'draft', city: 'Rennes', lat: 48.11134 }]);

  await app.field('Venue name').fill('Place des Lices');
  await app.button('Delete this draft').click();
  await app.button('Delete').click();
  await expect(app.heading('No drafts')).toBeVisible();
  await expect(app.text('Galettes')).toBeHidden();
  expect(await eventsOf(organiser)).toHaveLength(0);
});
