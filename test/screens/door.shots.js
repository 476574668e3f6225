import { test } from '../browser/camera.js';
import { demo, expect } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';
import { giveCrowd } from '../helpers/crowd.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

test.use({ hasTouch: true });

// Private copies of the demo's events: scanning changes them, and other screenshots must not list them.
async function copyOf(title, organiser) {
  const [model] = await sql`
    select title, poster, price_cents, start_at, end_at from events
    where organiser_id = ${demo.malik.id} and title like ${`${title}%`}`;
  return createEvent({ ...model, organiser, visibility: 'private' });
}

async function busyDoor() {
  const [organiser, lea] = await Promise.all([
    createOrganiser(),
    createGuest({ display_name: 'Léa', id_status: 'verified' }),
  ]);
  const event = await copyOf('Jazz à la bougie', organiser);
  await giveCrowd(event, 33);
  await giveTickets(await createPerson({ display_name: 'Anne-Charlotte de La Rochefoucauld-Dupin' }), event);
  await sql`
    update tickets set status = 'used', checked_in_at = now() - serial * interval '1 minute'
    where event_id = ${event.id} and serial <= 21`;
  return { organiser, lea, event, tickets: await giveTickets(lea, event, 2) };
}

test('scanner', async ({ app, film, shoot }) => {
  const { organiser, lea, event, tickets } = await busyDoor();
  const [elsewhere] = await giveTickets(lea, await copyOf('Bal swing', organiser));
  await film(null);
  await app.open(`/door/${event.id}`, { as: organiser });
  await expect(app.page.getByRole('switch', { name: 'Lampe' })).toBeVisible();
  await expect(app.page.locator('video')).toHaveJSProperty('paused', false);
  await shoot('door-scanner');

  async function type(code, verdict, name) {
    await app.button('Saisir un code').click();
    await app.field('Code du billet').fill(code);
    if (name === 'used') await shoot('door-typing');
    await app.button('Vérifier le billet').click();
    await expect(app.heading(verdict)).toBeVisible();
    await shoot(`door-${name}`);
  }

  await type(tickets[0].short_code, 'Valide', 'valid');
  await type(tickets[0].short_code, 'Déjà utilisé', 'used');
  await type(elsewhere.short_code, 'Autre événement', 'wrong-event');
  await type('AAAA-AAAA', 'Non valable', 'invalid');
  await app.goOffline();
  await type(tickets[1].short_code, 'Non contrôlé', 'not-checked');
});

test('no camera', async ({ app, shoot }) => {
  const { organiser, event } = await busyDoor();
  await app.open(`/door/${event.id}`, { as: organiser });
  await expect(app.text('21 / 36 arrivées')).toBeVisible();
  await shoot('door-camera-unasked');
  await app.button('Autoriser la caméra').click();
  await expect(app.heading('Accès à la caméra refusé')).toBeVisible();
  await app.field('Code du billet').fill('K7M');
  await app.button('Vérifier le billet').click();
  await shoot('door-camera-refused');
});

test('attendees', async ({ app, shoot }) => {
  const { organiser, event } = await busyDoor();
  await app.open(`/door/${event.id}/attendees`, { as: organiser });
  await expect(app.text('Anne-Charlotte')).toBeVisible();
  await shoot('door-attendees');
  await app.field('Nom ou numéro de billet').fill('xavier');
  await expect(app.heading('Personne ne correspond')).toBeVisible();
  await shoot('door-attendees-no-match');
  await app.field('Nom ou numéro de billet').fill('lea');
  await app.button(/Billet 1 sur 2/).click();
  await expect(app.button('Valider l’entrée')).toBeInViewport();
  await shoot('door-attendee');
  await app.button(/^Rembourser/).click();
  await shoot('door-refund');
  await app.open(`/door/${(await copyOf('Bal swing', organiser)).id}/attendees`);
  await expect(app.heading('Pas encore de réservation')).toBeVisible();
  await shoot('door-attendees-empty');
});

test('barred attendee', async ({ app, shoot }) => {
  const { organiser, event, tickets } = await busyDoor();
  await organiser.invoke('orders/refund-ticket', { ticketId: tickets[1].id, bar: true });
  await app.open(`/door/${event.id}/attendees`, { as: organiser });
  await app.field('Nom ou numéro de billet').fill('lea');
  await expect(app.text('Ne peut plus réserver')).toHaveCount(2);
  await shoot('door-attendees-barred');
  await app.button(/Billet 2 sur 2/).click();
  await expect(app.button('Autoriser à réserver')).toBeInViewport();
  await shoot('door-attendee-barred');
});
