import { expect, test } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';
import { createEvent, giveTickets, VENUE } from '../helpers/events.js';
import { endEvent } from '../helpers/payments.js';
import { createGuest } from '../helpers/people.js';
import { newWord } from '../helpers/search.js';

async function favouriteOf(guest) {
  const event = await createEvent({ title: newWord() });
  await guest.rpc('set_favourite', { event_id: event.id, saved: true });
  return event;
}

const savedBy = async (guest) => (await sql`select from favourites where user_id = ${guest.id}`).length;

test('a heart ends right after fast taps, and a removal can be undone', async ({ app }) => {
  const [guest, { id, title }] = await Promise.all([createGuest(), createEvent({ title: newWord() })]);
  await app.open(`/e/${id}`, { as: guest });
  await expect(app.text(VENUE.address)).toBeVisible();
  await app.button(new RegExp(title)).click({ clickCount: 5 });
  await expect(app.button(`Remove ${title} from favourites`)).toBeVisible();
  await app.button('Back').click();

  await app.tab('Favourites').click();
  await app.button(`Remove ${title} from favourites`).click();
  await expect(app.heading('No favourites yet')).toBeVisible();
  await expect.poll(() => savedBy(guest)).toBe(0);
  await app.button('Undo').click();
  await expect(app.link(title)).toBeVisible();
  await expect.poll(() => savedBy(guest)).toBe(1);
});

test('ended and cancelled favourites stay, labelled', async ({ app }) => {
  const guest = await createGuest();
  const [ended, cancelled] = [await favouriteOf(guest), await favouriteOf(guest)];
  await endEvent(ended, 1);
  await sql`select private.cancel_event(${cancelled.id})`;
  await app.open('/favourites', { as: guest });
  await expect(app.link(ended.title)).toContainText('Ended');
  await expect(app.link(cancelled.title)).toContainText('Cancelled');
});

test('check 10: offline, Favourites and the Ticket screen show from the phone', async ({ app, page }) => {
  const guest = await createGuest();
  const event = await favouriteOf(guest);
  const [ticket] = await giveTickets(guest, event);
  await app.open('/', { as: guest });
  await expect(app.heading('Featured')).toBeVisible();
  await app.restartOffline();

  await expect(app.heading('Featured')).toBeVisible();
  await expect(app.text('Offline · showing what is saved')).toBeVisible();
  await app.tab('Favourites').click();
  await app.link(event.title).click();
  await expect(app.text(event.description)).toBeVisible();
  await app.button(`Remove ${event.title} from favourites`).click();
  await expect(app.text('This needs the network')).toBeVisible();
  await expect(app.button(`Remove ${event.title} from favourites`)).toBeVisible();
  await app.button('Back').click();

  await app.tab('Tickets').click();
  await app.link(event.title).click();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  await expect(app.text(ticket.short_code.slice(4))).toBeVisible();
  await expect(app.text(VENUE.address).first()).toBeVisible();

  await app.goOnline();
  await expect(app.text('Offline · showing what is saved')).toBeHidden({ timeout: 60_000 });
  await app.button('Close').click();
  await app.tab('Profile').click();
  await app.button('Sign out').click();
  await app.button('Sign out').click();
  await expect(app.button('Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${ticket.short_code}|${guest.id}|Ivry`));
});
