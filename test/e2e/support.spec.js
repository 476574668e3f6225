import { expect, test } from '../browser/fixtures.js';
import { choosePicture } from '../browser/pictures.js';
import { openDesk } from '../browser/staffDesk.js';
import { sql } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { drawJpeg } from '../helpers/files.js';
import { createGuest } from '../helpers/people.js';
import { uniqueWord } from '../helpers/staff.js';
import { writeToSupport } from '../helpers/support.js';

const threadsOf = ({ id }) => sql`select * from support_threads where user_id = ${id}`.then((rows) => [...rows]);

test('check 12: a first message opens a thread in the staff queue, and its author reads the reply', async ({
  app,
  page,
  otherApp,
}) => {
  const name = uniqueWord();
  const guest = await createGuest({ display_name: name });
  await app.open('/profile', { as: guest });
  await app.button('Support').click();
  await expect(app.text('We are here to help')).toBeVisible();
  await app.button('New conversation').click();
  await app.field('Your message').fill('Is <b>this</b> my ticket?');
  await choosePicture(app.button('Add a picture'), await drawJpeg());
  await expect(app.text('Attached picture')).toBeVisible();
  await app.button('Send').click();
  await expect(app.text('The team has your message')).toBeVisible();
  expect(await threadsOf(guest)).toMatchObject([{ status: 'open' }]);
  await app.button('Back').click();
  await expect(app.text('You: Is <b>this</b> my ticket?')).toBeVisible();

  const desk = await openDesk(await otherApp(), 'support');
  await desk.find(name);
  await expect(desk.file.getByText('Is <b>this</b> my ticket?')).toBeVisible();
  await expect(desk.file.getByAltText('Attached picture').last()).toHaveJSProperty('naturalWidth', 64);
  await desk.field('Your reply').fill('Yes, it is.');
  await desk.button('Send').click();
  await expect(desk.file.getByText('Answered')).toBeVisible();

  await app.button('Refresh').click();
  await app.text('New reply').click();
  await expect(page.getByRole('log')).toContainText('Yes, it is.');
  await app.button('Back').click();
  await expect(app.text('Answered')).toBeVisible();

  await desk.button('Close conversation').click();
  await expect(desk.text('The conversation is closed.')).toBeVisible();
  expect(await threadsOf(guest)).toMatchObject([{ status: 'closed', has_unread_reply: false }]);
});

test('a send whose answer is lost keeps its text, and is stored once when sent again', async ({ app, page }) => {
  const guest = await createGuest();
  const thread = await writeToSupport(guest);
  await app.open(`/support/${thread.id}`, { as: guest });
  await page.route('**/support/send', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.field('Your message').fill('It is for tonight.');
  await app.button('Send').click();
  await expect(app.text('This needs the network')).toBeVisible();
  await expect(app.field('Your message')).toHaveValue('It is for tonight.');

  await app.button('Send').click();
  await expect(app.field('Your message')).toHaveValue('');
  await expect(page.getByRole('log').getByText('It is for tonight.')).toHaveCount(1);
});

test('help asked from a ticket is linked to that ticket', async ({ app }) => {
  const guest = await createGuest();
  const [ticket] = await giveTickets(guest, await createEvent());
  await app.open(`/tickets/${ticket.order_id}`, { as: guest });
  await app.button('Get help with this ticket').click();
  await expect(app.text('Ticket no. 1')).toBeVisible();
  await app.field('Your message').fill('Can a friend use it?');
  await app.button('Send').click();
  await expect(app.text('The team has your message')).toBeVisible();
  expect(await threadsOf(guest)).toMatchObject([{ subject_ticket_id: ticket.id }]);
});
