import { expect, test } from '../browser/fixtures.js';
import { createEvent, inHours } from '../helpers/events.js';
import { createPerson, organiserColumns } from '../helpers/people.js';
import { newWord } from '../helpers/search.js';

const option = (page, name) => page.getByRole('checkbox', { name });

test('check 9: max €20, next 7 days and dinner show only matching public published events', async ({ app, page }) => {
  const word = newWord();
  const dinner = (name, columns) =>
    createEvent({ title: `${word} ${name}`, category: 'dinner', price_cents: 2000, ...columns });
  await Promise.all([
    dinner('at the limit'),
    dinner('for nothing', { price_cents: 0 }),
    dinner('too dear', { price_cents: 2001 }),
    dinner('too late', { start_at: inHours(9 * 24) }),
    dinner('a party', { category: 'party' }),
    dinner('private', { visibility: 'private' }),
    dinner('a draft', { status: 'draft' }),
    dinner('cancelled', { status: 'cancelled' }),
  ]);

  await app.open('/');
  await app.button('Filters').click();
  await page.getByRole('slider', { name: 'Budget' }).fill('4');
  await option(page, /^Next 7 days/).click();
  await option(page, /^Dinner \d/).click();
  await app.button(/^Show \d+ events/).click();
  await app.field('Search').fill(word);
  await expect(app.link(word)).toHaveCount(2);
  await expect(app.link(`${word} at the limit`)).toBeVisible();
  await expect(app.link(`${word} for nothing`)).toBeVisible();

  await app.tab('Home').click();
  await app.tab('Search').click();
  await expect(page).toHaveURL(/max=20/);
  await page.reload();
  await expect(app.link(word)).toHaveCount(2);
  await app.button('Remove €20 max').click();
  await expect(app.link(word)).toHaveCount(3);

  await app.button('Filters').click();
  await app.button('Reset').click();
  await app.button('Show 5 events').click();
  await expect(app.link(word)).toHaveCount(5);
});

test('no result offers the filter to loosen, and a slip is forgiven and labelled', async ({ app }) => {
  const { title } = await createEvent({ title: newWord(), price_cents: 2800 });
  await app.open(`/search?q=${title}&max=10`);
  await app.button(/^Up to €30 instead of €10 max 1 result/).click();
  await expect(app.link(title)).toBeVisible();

  await app.field('Search').fill(`${title.slice(0, 4)}o${title.slice(5)}`);
  await expect(app.heading('Near matches')).toBeVisible();
  await expect(app.link(title)).toBeVisible();
});

test('a slow reply never replaces a newer one', async ({ app, page }) => {
  const [slow, quick] = await Promise.all([createEvent({ title: newWord() }), createEvent({ title: newWord() })]);
  await app.open('/search');
  const held = new Promise((hold) =>
    page.route('**/search_events', (route) =>
      route.request().postData()?.includes(slow.title) ? hold(route) : route.fallback(),
    ),
  );
  await app.field('Search').fill(slow.title);
  const slowRequest = await held;
  await app.field('Search').fill(quick.title);
  await expect(app.link(quick.title)).toBeVisible();
  await slowRequest.fallback();
  await page.waitForTimeout(500);
  await expect(app.link(quick.title)).toBeVisible();
  await expect(app.link(slow.title)).toBeHidden();
});

test('results page on without a gap, and a town can be searched around', async ({ app, page }) => {
  const [word, organiser] = [newWord(), await createPerson(organiserColumns())];
  const farAhead = { organiser, town_code: '23096', venue: { lat: 46.17, lng: 1.87 }, start_at: inHours(900) };
  await Promise.all(
    Array.from({ length: 45 }, (_, index) => createEvent({ ...farAhead, title: `${word} n${index}.` })),
  );
  await app.open('/search');
  await app.field('Search').fill('GUERET ');
  await app.button(/^Search around Guéret/).click();
  await expect(app.button(/^Remove Guéret · 25/)).toBeVisible();

  const seen = new Set();
  await app.link(word).first().hover();
  await expect(async () => {
    for (const text of await app.link(word).allInnerTexts()) seen.add(text);
    await page.mouse.wheel(0, 450);
    expect(seen.size).toBe(45);
  }).toPass({ intervals: [150] });
});

test('a saved search counts what is new since the last look', async ({ app, page }) => {
  const word = newWord();
  await createEvent({ title: `${word} one` });
  await app.open('/search');
  await app.field('Search').fill(word);
  await app.button('Save this search').click();
  await expect(app.button('Forget this search')).toBeVisible();
  await createEvent({ title: `${word} two` });

  await page.goto('/search');
  await expect(app.button(word)).toBeVisible();
  await app.button(`${word} 1 new`).click();
  await expect(app.link(word)).toHaveCount(2);
  await app.button('Clear').click();
  await expect(app.heading('Saved searches')).toBeVisible();
  await expect(app.text('1 new')).toBeHidden();
});

test('the map zooms into a cluster, raises a pin’s card, and searches where it was moved', async ({ app, page }) => {
  const word = newWord();
  await createEvent({ title: `${word} north`, price_cents: 1200, venue: { lat: 45.78, lng: 4.83 } });
  await createEvent({ title: `${word} south`, venue: { lat: 45.74, lng: 4.85 } });
  await app.open(`/search?q=${word}`);
  await page.getByRole('radio', { name: 'Map' }).click();
  await app.button('2 events').click();
  await app.button(`${word} north, €12`).click();
  await expect(app.link(`${word} north`)).toBeVisible();
  await expect(app.text('Caluire-et-Cuire')).toBeVisible();

  await page.mouse.move(10, 260);
  await page.mouse.down();
  await page.mouse.move(380, 260, { steps: 4 });
  await page.mouse.up();
  await app.button('Search this area').click();
  await expect(app.text('No events in this area')).toBeVisible();
});

test('the keyboard alone filters, opens an event and asks to book', async ({ app, page }) => {
  const { title } = await createEvent({ title: newWord() });
  async function tabTo(control, key) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
    await page.keyboard.press(key);
  }

  await app.open(`/search?q=${title}`);
  await tabTo(app.button('Filters'), 'Enter');
  await tabTo(option(page, /^Next 7 days/), 'Space');
  await tabTo(app.button('Show 1 event'), 'Enter');
  await expect(app.button('Remove Next 7 days')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tabTo(app.link(title), 'Enter');
  await tabTo(app.button('Book'), 'Enter');
  await expect(app.field('E-mail address')).toBeVisible();
});
