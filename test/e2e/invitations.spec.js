import { readFile } from 'node:fs/promises';
import { expect, test } from '../browser/fixtures.js';
import { signUp } from '../browser/signUp.js';
import { createEvent, VENUE } from '../helpers/events.js';
import { createGuest, createOrganiser } from '../helpers/people.js';
import { newWord } from '../helpers/search.js';

const createParty = (columns) => createEvent({ title: newWord(), visibility: 'private', ...columns });

async function waitForPersistedQuery(page, queryKey) {
  const readStorage = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(readStorage).toContain(JSON.stringify(queryKey));
}

test('a link opened signed out survives sign-up, and its event is found again after a restart', async ({
  app,
  page,
}) => {
  const { title, token } = await createParty();
  await page.goto(`/i/${token}.?fbclid=IwAR2x&utm_source=messenger`);
  await expect(app.text('Malik invites you')).toBeVisible();
  await app.button(`Add ${title} to favourites`).click();
  await signUp(app);

  await expect(app.button(`Remove ${title} from favourites`)).toBeVisible();
  await expect(app.text('address hidden')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('favourites');
  expect(await page.evaluate(() => document.body.innerHTML + JSON.stringify(localStorage))).not.toContain(
    VENUE.address,
  );

  await page.goto('/');
  await app.link(title).click();
  await expect(app.button('Book')).toBeVisible();
  await page.goto('/favourites');
  await expect(app.link(title)).toBeVisible();
});

test('a message pasted into Search opens its invitation, which a visitor then finds on Home', async ({ app }) => {
  const { title, token } = await createParty();
  await app.open('/search');
  await app.field('Search').fill(`Viens samedi ! (https://lampion.example/i/${token}). Bises`);
  await expect(app.heading(title)).toBeVisible();
  await app.button('Back').click();
  await expect(app.field('Search')).toHaveValue('');
  await app.tab('Home').click();
  await app.link(title).click();
  await expect(app.heading(title)).toBeVisible();
});

test('its organiser counts, replaces and turns off the link', async ({ app, otherApp }) => {
  const organiser = await createOrganiser();
  const { id, title, token } = await createParty({ organiser });
  const guest = await otherApp();
  await guest.open(`/i/${token}`, { as: await createGuest() });
  await guest.button(`Add ${title} to favourites`).click();

  await app.open(`/e/${id}`, { as: organiser });
  await expect(app.text('Opened by 1 member')).toBeVisible();
  await app.button('Replace the link').click();
  await app.button('Replace the link').click();
  await expect(app.text('No member has opened it yet')).toBeVisible();
  const newLink = await app.text(/\/i\/\w+$/).innerText();

  await guest.page.reload();
  await expect(guest.heading('This link no longer opens')).toBeVisible();
  await guest.page.goto('/favourites');
  await expect(guest.text('This event is no longer visible')).toBeVisible();
  await guest.page.goto(newLink);
  await expect(guest.heading(title)).toBeVisible();

  await app.button('Turn off').click();
  await app.button('Turn off').click();
  await expect(app.text('The link is off')).toBeVisible();
  await guest.page.goto(`/e/${id}`);
  await expect(guest.heading('This event is not visible')).toBeVisible();
});

test.describe('a link replaced just after its event was cached', () => {
  let event;

  test.beforeEach(async ({ app, page }) => {
    const organiser = await createOrganiser();
    event = await createParty({ organiser });
    const startTime = Date.now();
    await app.open(`/i/${event.token}`, { as: await createGuest() });
    await waitForPersistedQuery(page, ['invitation', event.token]);
    await page.goto(`/e/${event.id}`);
    await waitForPersistedQuery(page, ['event', event.id]);

    await organiser.invoke('invitations/replace', { eventId: event.id });
    // With the clock at startTime, the cached responses never become stale.
    await page.clock.setFixedTime(startTime);
  });

  test('no longer opens the invitation', async ({ app, page }) => {
    await page.goto(`/i/${event.token}`);
    await expect(app.heading('This link no longer opens')).toBeVisible();
  });

  test('no longer gives access to the event page', async ({ app, page }) => {
    await page.goto(`/e/${event.id}`);
    await expect(app.heading('This event is not visible')).toBeVisible();
  });
});

test('an event goes to a calendar at the right instant with its text intact, and without its token', async ({
  app,
  page,
}) => {
  const year = new Date().getFullYear() + 1;
  const { token } = await createParty({
    title: 'Vin, fromage; jeux',
    description: 'Première ligne\nDeuxième ligne',
    start_at: `${year}-01-15T19:00:00Z`,
  });
  await app.open(`/i/${token}`);
  const download = page.waitForEvent('download');
  await app.button('Add to calendar').click();
  const file = await readFile(await (await download).path(), 'utf8');
  expect(file.match(/BEGIN:VEVENT/g)).toHaveLength(1);
  expect(file).toContain(`DTSTART:${year}0115T190000Z`);
  expect(file).toContain('SUMMARY:Vin\\, fromage\\; jeux');
  expect(file).toContain('DESCRIPTION:Première ligne\\nDeuxième ligne');
  expect(file.replace(/\r\n\s/g, '')).not.toContain(token);
});
