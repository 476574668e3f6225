import { expect, test } from '../browser/fixtures.js';
import { openDesk } from '../browser/staffDesk.js';
import { sql } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { createGuest, createPerson, createStaff, organiserColumns } from '../helpers/people.js';
import { arrangeReports } from '../helpers/safety.js';
import { arrangeFailingRefund, decideEvent, REASON, statusOf, uniqueWord } from '../helpers/staff.js';

test('an event that staff feature from a phone appears on Home', async ({ app, page }) => {
  const gueret = { town_code: '23096' };
  const event = await createEvent({ ...gueret, title: uniqueWord(), venue: { lat: 46.17, lng: 1.87 } });
  await app.open('/', { as: await createStaff(gueret) });
  const teamPicks = page.getByRole('link').filter({ hasText: 'Team pick' });
  await expect(teamPicks.first()).not.toContainText(event.title);

  await app.tab('Profile').click();
  await app.button('Staff console').click();
  await app.button(/^Featuring/).click();
  await page.getByRole('radio', { name: 'Candidates' }).click();
  await app.field('Title or town').fill(event.title);
  await app.text(event.title).click();
  await app.button('Feature on Home').click();
  await expect(app.button('Stop featuring')).toBeVisible();

  for (const title of ['Featuring', 'Staff console', 'Profile']) {
    await app.button('Back').click();
    await expect(app.heading(title)).toBeVisible();
  }
  await app.tab('Home').click();
  await expect(teamPicks.first()).toContainText(event.title);
});

test('suspending a flagged event answers the reports read, and is logged and undone', async ({ app, page }) => {
  const event = await createEvent({ title: uniqueWord() });
  const [latecomer, ...reporters] = await Promise.all(Array.from({ length: 4 }, () => createPerson()));
  await arrangeReports(event, reporters);
  const desk = await openDesk(app, 'reports');
  await desk.find(event.title);
  await expect(desk.file.getByText('Flagged')).toBeVisible();
  await expect(desk.file.getByText('Scam')).toHaveCount(3);

  await arrangeReports(event, [latecomer]);
  await desk.decide('Suspend event', REASON);
  await expect(app.text('The event is suspended.')).toBeVisible();
  expect(await statusOf(event)).toBe('suspended');
  expect(await sql`select from reports where event_id = ${event.id} and status = 'open'`).toHaveLength(1);
  await desk.decide('Dismiss');
  await expect(app.text('No match')).toBeVisible();

  await app.button('Log').click();
  await page.getByRole('button', { name: `Event suspended ${event.title} “${REASON}” Nora` }).click();
  await desk.decide('Restore event', 'The address is real.');
  await expect(app.text('The event is restored.')).toBeVisible();
  expect(await statusOf(event)).toBe('published');
});

test('suspending an organiser hides their event from guests until the account is restored', async ({
  app,
  page,
  otherApp,
}) => {
  const name = uniqueWord();
  const event = await createEvent({ organiser: await createPerson(organiserColumns({ display_name: name })) });
  const desk = await openDesk(await otherApp(), 'people');
  await desk.find(name);
  await desk.decide('Suspend account', REASON);
  await expect(desk.text('The account is suspended.')).toBeVisible();
  await app.open(`/e/${event.id}`);
  await expect(app.text('This event is not visible')).toBeVisible();

  await desk.decide('Restore account', 'It was a namesake.');
  await expect(desk.text('The account is restored.')).toBeVisible();
  await page.reload();
  await expect(app.button('Book')).toBeVisible();
});

test('staff who come second to a decision are told, and shown its outcome', async ({ app }) => {
  const event = await createEvent();
  const desk = await openDesk(app, `events/${event.id}`);
  await expect(app.button('Suspend event')).toBeVisible();
  await decideEvent(await createStaff(), 'suspend', event);

  await desk.decide('Suspend event', 'A second opinion.');
  await expect(app.button('Restore event')).toBeVisible();
  await expect(app.text('A colleague has just decided this.')).toBeVisible();
});

test('a refund that keeps failing goes through when staff try it again', async ({ app }) => {
  const refundId = await arrangeFailingRefund();
  await openDesk(app, `transfers/${refundId}`);
  await expect(app.text('The card has been closed')).toBeVisible();
  await app.button('Try again now').click();
  await expect(app.text('No longer stuck')).toBeVisible();
  expect(await sql`select from refunds where id = ${refundId} and paid_at is not null`).toHaveLength(1);
});

test('a guest finds no console', async ({ app }) => {
  await app.open('/staff/reports', { as: await createGuest() });
  await expect(app.heading('Page not found')).toBeVisible();
});
