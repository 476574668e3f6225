import { test } from '../browser/camera.js';
import { expect } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

let organiser, event, guest, ticket;

test.beforeEach(async () => {
  [organiser, guest] = await Promise.all([createOrganiser(), createGuest({ display_name: 'Léa' })]);
  event = await createEvent({ organiser });
  [ticket] = await giveTickets(guest, event);
});

const statusOf = async ({ id }) => (await sql`select status from tickets where id = ${id}`)[0].status;
const openDoor = (app, { id } = event) => app.open(`/door/${id}`, { as: organiser });

function watchScans({ page }) {
  const scans = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/door/scan') && request.method() === 'POST') scans.push(request.postDataJSON());
  });
  return scans;
}

/** Forwards the request to the server, then resets the connection before the app reads the response. */
async function dropResponse(route) {
  await route.fetch();
  await route.abort('connectionreset');
}

async function typeCode(app, code) {
  await app.field('Ticket code').fill(code);
  await app.button('Check the ticket').click();
}

test('check 7: the Ticket screen’s QR code is Valid, then Already used; held in view, it is sent once', async ({
  app,
  film,
  qrOf,
}) => {
  const scans = watchScans(app);
  await film(await qrOf(guest, ticket));
  await openDoor(app);
  await expect(app.heading('Valid')).toBeVisible();
  await expect(app.text('Léa can come in')).toBeVisible();
  expect(await statusOf(ticket)).toBe('used');

  await app.page.waitForTimeout(3500);
  await expect(app.heading('Valid')).toBeVisible();
  expect(scans).toMatchObject([{ code: ticket.code }]);

  await app.button('1 / 1 arrived, Attendees').click();
  await expect(app.page.locator('video')).toHaveCount(0);
  await app.button('Scanner').click();
  await expect(app.heading('Already used')).toBeVisible();
  await expect(app.text(/^Checked in at \d\d:\d\d$/)).toBeVisible();
  expect(scans).toHaveLength(2);
});

test('check 8: a ticket scanned at another event is Wrong event, and stays good', async ({ app, film, qrOf }) => {
  await film(await qrOf(guest, ticket));
  await openDoor(app, await createEvent({ organiser, title: 'Bal swing' }));
  await expect(app.heading('Wrong event')).toBeVisible();
  await expect(app.text(event.title)).toBeVisible();
  expect(await statusOf(ticket)).toBe('valid');
});

test('the next ticket scans without a tap, and a code can be typed meanwhile', async ({ app, film, qrOf }) => {
  const hugo = await createGuest({ display_name: 'Hugo' });
  const [second, third] = await giveTickets(hugo, event, 2);
  const codes = await Promise.all([qrOf(guest, ticket), qrOf(hugo, second)]);
  await film(...codes.flatMap((code) => Array(6).fill(code)), ...Array(30).fill(null));
  await openDoor(app);
  await expect(app.text('Léa can come in')).toBeVisible();
  await expect(app.text('Hugo can come in')).toBeVisible();
  await expect(app.text('Aim at the ticket’s QR code')).toBeVisible();

  await app.button('Type a code').click();
  await typeCode(app, third.short_code);
  await expect(app.text('Ticket 2 of 2')).toBeVisible();
  await expect(app.text('3 / 3 arrived')).toBeVisible();
});

test('a scan whose reply is lost is Not checked, and Valid when retried', async ({ app, page }) => {
  await openDoor(app);
  await page.route('**/door/scan', dropResponse, { times: 1 });
  await typeCode(app, ticket.short_code);
  await expect(app.heading('Not checked')).toBeVisible();
  expect(await statusOf(ticket)).toBe('used');

  await app.button('Retry').click();
  await expect(app.heading('Valid')).toBeVisible();

  await app.button('Type a code').click();
  await typeCode(app, ticket.short_code);
  await expect(app.heading('Already used')).toBeVisible();
});

test('a scan whose response is lost is Valid when retried after an app restart', async ({ app, page }) => {
  await openDoor(app);
  await page.route('**/door/scan', dropResponse, { times: 1 });
  await typeCode(app, ticket.short_code);
  await expect(app.heading('Not checked')).toBeVisible();

  await page.reload();
  await typeCode(app, ticket.short_code);
  await expect(app.heading('Valid')).toBeVisible();
});

test('with the camera refused, codes are typed, and a wrong one stays to be corrected', async ({ app }) => {
  await openDoor(app);
  await app.button('Allow the camera').click();
  await expect(app.heading('Camera access was refused')).toBeVisible();

  await typeCode(app, 'k7m');
  await expect(app.text('A ticket’s code has 8 letters and digits')).toBeVisible();
  await typeCode(app, 'oooo-1111');
  await expect(app.heading('Invalid')).toBeVisible();
  await app.button('Type a code').click();
  await expect(app.field('Ticket code')).toHaveValue('oooo-1111');

  await typeCode(app, ` ${ticket.short_code.toLowerCase().replace(/.{4}/, '$& - ')} `);
  await expect(app.heading('Valid')).toBeVisible();
  await app.button('Type a code').click();
  await expect(app.field('Ticket code')).toHaveValue('');
});

test('someone else’s event has no scanner', async ({ app }) => {
  await app.open(`/door/${event.id}`, { as: guest });
  await expect(app.text('This event does not exist')).toBeVisible();
  await expect(app.field('Ticket code')).toBeHidden();
});
