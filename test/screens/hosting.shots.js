import sharp from 'sharp';
import { choosePhoto, pickDayOfNextMonth, sheetClosed } from '../browser/eventForm.js';
import { demo, expect, test } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

const scrollTo = (locator, block) => locator.evaluate((element, options) => element.scrollIntoView(options), { block });

test('becoming an organiser', async ({ app, page, shoot }) => {
  await app.open('/hosting/start', { as: await createGuest({ language: 'fr' }) });
  await expect(app.field('Prénom et nom')).toBeVisible();
  await shoot('hosting-start');
  await app.field('Prénom et nom').fill('Camille Martin');
  await app.button('Commencer à organiser').click();

  for (const [status, action, decision] of [
    ['none', 'Ajouter mon compte', 'Laisser en attente'],
    ['pending', 'Reprendre mon dossier', 'Restreindre le compte'],
    ['restricted', 'Régulariser mon compte', 'Activer le compte'],
  ]) {
    await expect(app.button(action)).toBeVisible();
    await shoot(`hosting-bank-${status}`);
    await app.button(action).click();
    await app.button(decision).click();
  }
  await expect(app.button('Modifier mes coordonnées')).toBeVisible();
  await shoot('hosting-bank-active');

  const mend = await app.breakCall('hosting_summary');
  await page.goto('/hosting');
  await expect(app.button('Réessayer')).toBeVisible();
  await shoot('hosting-dashboard-failed');
  await mend();
  await app.button('Réessayer').click();
  await expect(app.heading('Rien de prévu')).toBeVisible();
  await shoot('hosting-dashboard-empty');
});

test('the event form', async ({ app, page, shoot }) => {
  await app.open('/hosting/edit', { as: await createOrganiser() });
  await expect(app.field('Titre')).toBeVisible();
  await shoot('hosting-form-blank');
  await app.button('Publier').click();
  await shoot('hosting-form-errors');

  await app.field('Titre').fill('Guitare manouche à la nuit tombée');
  await app.field('Description').fill('Deux guitares et une contrebasse sous le tilleul. Apportez un coussin.');
  await app.button(/^Thème,/).click();
  await shoot('hosting-form-themes');
  await page.getByRole('radio', { name: 'Musique live' }).click();
  await app.button(/^Début/).click();
  await expect(page.getByTestId('react-native-paper-dates-next-month')).toBeVisible();
  await shoot('hosting-form-date');
  await pickDayOfNextMonth(app, 20);
  await app.button(/^Heure de début/).click();
  await shoot('hosting-form-time');
  await app.button(/^Valider/).click();
  await app.button(/^Commune/).click();
  await shoot('hosting-form-venue');
  await app.field('Commune, code postal, lieu').fill('3 rue Dumenge, 69004 Lyon');
  await app.button(/^3 rue Dumenge, Lyon Rhône/).click();
  await sheetClosed(app);
  await app.field('Nom du lieu').fill('Le jardin de Malik');
  await app.button(/^Placer le repère/).click();
  await page
    .getByRole('dialog')
    .locator('.leaflet-container')
    .click({ position: { x: 120, y: 70 } });
  await expect(app.button('Retirer le repère')).toBeVisible();
  await shoot('hosting-form-pin');
  await app.button('Terminé').click();
  await sheetClosed(app);
  await app.field('Nombre de places').fill('30');
  await app.field('Prix par billet').fill('15');
  await page.getByRole('radio', { name: /^Privé/ }).click();

  for (const [name, words] of Object.entries({ top: /^Couverture$/, place: /^Adresse$/, guests: /^Qui peut venir$/ })) {
    await scrollTo(app.text(words), 'center');
    await shoot(`hosting-form-${name}`);
  }
  await app.button('Aperçu').click();
  await shoot('hosting-form-preview');
  await app.button('Fermer').click();

  await app.goOffline();
  await choosePhoto(app, 'Choisir une photo', await sharp('assets/posters/music-2.webp').jpeg().toBuffer());
  await expect(app.text('Photo non envoyée')).toBeVisible();
  await shoot('hosting-form-offline');
  await app.goOnline();
  await app.button('Publier').click();
  await expect(app.button('Partager le lien')).toBeVisible();
  await shoot('hosting-published-private');
});

test('the dashboard and one event', async ({ app, page, shoot }) => {
  await app.open('/hosting', { as: demo.malik });
  await expect(app.button('Scanner')).toBeVisible();
  await shoot('hosting-dashboard');
  await scrollTo(app.heading('Vos événements'), 'start');
  await shoot('hosting-dashboard-events');
  await app.button(/^Partager le lien de/).click();
  await expect(app.button('Partager le lien')).toBeVisible();
  await shoot('hosting-dashboard-link');
  await app.button('Fermer').click();
  await page.getByRole('radio', { name: /^Brouillons/ }).click();
  await expect(app.text('Carte blanche')).toBeVisible();
  await shoot('hosting-dashboard-drafts');

  await page.getByRole('radio', { name: /^À venir/ }).click();
  await page
    .getByRole('link', { name: /vendus/ })
    .filter({ hasNotText: 'Privé' })
    .first()
    .click();
  await expect(app.button('Modifier l’événement')).toBeVisible();
  await shoot('hosting-event');
  await app.button('Annuler l’événement').click();
  await expect(app.button('Oui, annuler')).toBeVisible();
  await shoot('hosting-event-cancel');
  await app.button('Garder l’événement').click();
  const published = page.url().replace('/events/', '/published/');
  await app.button('Modifier l’événement').click();
  await expect(app.field('Titre')).toBeVisible();
  await shoot('hosting-form-edit');

  await page.goto(published);
  await expect(app.button('Partager le lien')).toBeVisible();
  await shoot('hosting-published-public');
});

test('a suspended event with a long title and large figures', async ({ app, page, shoot }) => {
  const organiser = await createOrganiser({ payout_status: 'restricted' });
  const title = 'Grand banquet des vendanges tardives et bal sous les platanes de la grande place';
  const event = await createEvent({ organiser, title, visibility: 'private', price_cents: 49_999, capacity: 5000 });
  const guest = await createPerson();
  await Promise.all([10, 10, 7].map((quantity) => giveTickets(guest, event, quantity)));
  await sql`update events set status = 'suspended' where id = ${event.id}`;

  await app.open('/hosting', { as: organiser });
  await expect(app.text(title)).toBeVisible();
  await shoot('hosting-dashboard-held');
  await page.getByRole('link', { name: title }).click();
  await expect(app.text('Versement retenu')).toBeVisible();
  await shoot('hosting-event-suspended');
  await app.button('Annuler l’événement').click();
  await app.button('Oui, annuler').click();
  await expect(app.text('Ses billets ne sont plus valables')).toBeVisible();
  await shoot('hosting-event-cancelled');
});
