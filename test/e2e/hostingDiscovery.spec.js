import { becomeOrganiser, choosePhoto, fillEvent } from '../browser/eventForm.js';
import { expect, test } from '../browser/fixtures.js';
import { signUp } from '../browser/signUp.js';
import { drawJpeg } from '../helpers/files.js';
import { createGuest } from '../helpers/people.js';

const IN_MENDE = { theme: 'Wellbeing', address: '4 rue de la Liberté, 48000 Mende' };

test('a newcomer’s public event is found at once, and their private one only by its link', async ({
  app,
  page,
  otherApp,
}) => {
  await page.goto('/');
  await signUp(app);
  await app.button('Host an event').click();
  await becomeOrganiser(app);
  await app.button('Create an event').click();
  await choosePhoto(app, 'Choose a photo', await drawJpeg(1600, 1200));
  await fillEvent(app, { title: 'Sieste au didgeridoo', ...IN_MENDE });
  await app.button('Publish').click();
  await app.button('Go to the dashboard').click();

  await app.button('Create').click();
  await fillEvent(app, { title: 'Didgeridoo entre nous', ...IN_MENDE });
  await page.getByRole('radio', { name: /^Private/ }).click();
  await app.button('Publish').click();
  const link = await app.text(/\/i\/[0-9a-f]{32}$/).innerText();
  const privateId = page.url().split('/').at(-1);

  const neighbour = await otherApp();
  const found = neighbour.page.getByRole('link', { name: /didgeridoo/i });
  await neighbour.open('/', { as: await createGuest({ town_code: '48095', city: 'Mende' }) });
  await expect(found).toHaveText([/Sieste au didgeridoo.*Mende · \d+\sm/]);
  await expect(found.locator('img[src$="-card.jpg"]')).toHaveJSProperty('naturalWidth', 560);

  await neighbour.page.getByRole('link', { name: /^Wellbeing/ }).click();
  await neighbour.page.getByRole('radio', { name: 'Near me' }).click();
  await expect(found).toHaveText([/Sieste au didgeridoo/]);

  await neighbour.tab('Search').click();
  await neighbour.field('Search').fill('didgeridoo');
  await expect(neighbour.text(/^1 event$/)).toBeVisible();
  await expect(found).toHaveText([/Sieste au didgeridoo/]);

  await neighbour.page.goto(`/e/${privateId}`);
  await expect(neighbour.text('This event is not visible')).toBeVisible();
  await neighbour.page.goto(link);
  await expect(neighbour.heading('Didgeridoo entre nous')).toBeVisible();
});
