import { demo, expect, test } from '../browser/fixtures.js';

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('home and a theme', async ({ app, shoot }) => {
  await app.open('/', { as: demo.lea });
  await expect(app.heading('À l’affiche')).toBeVisible();
  await shoot('home');
  await scrollTo(app.heading('Selon vos envies'));
  await shoot('home-themes');
  await app.button('Organiser un événement').scrollIntoViewIfNeeded();
  await shoot('home-end');
  await app.button(/Changer de lieu/).click();
  await expect(app.text('Ma position')).toBeVisible();
  await shoot('home-place');
  await app.button('Fermer').click();
  await app.link(/^À table/).click();
  await expect(app.text(/\d+ événements/)).toBeVisible();
  await shoot('theme');
});

test('home in a village, failed and offline', async ({ app, page, shoot }) => {
  const mend = await app.breakCall('places/home');
  await app.open('/', { as: demo.hugo });
  await expect(app.button('Réessayer')).toBeVisible();
  await shoot('home-failed');
  await mend();
  await app.button('Réessayer').click();
  await scrollTo(app.heading('Près de vous'));
  await shoot('home-village');
  await app.restartOffline();
  await expect(app.text('Hors ligne')).toBeVisible();
  await shoot('home-offline');
  await page.getByRole('link', { name: /^Sport/ }).click();
  await expect(app.button('Réessayer')).toBeVisible();
  await shoot('theme-offline');
});

test('search', async ({ app, page, shoot }) => {
  await app.open('/search?when=week&near=Lyon&at=45.758_4.835_69&km=10&max=20', { as: demo.lea });
  await expect(app.button(/^Trier par/)).toBeVisible();
  await shoot('search-results');
  await app.button('Enregistrer cette recherche').click();
  await app.button(/^Trier par/).click();
  await shoot('search-sort');
  await page.getByRole('radio', { name: 'Prix' }).click();
  await expect(app.text('Recherche enregistrée')).toBeHidden();

  await app.button('Filtres').click();
  await expect(app.button(/^Afficher \d+/)).toBeVisible();
  await shoot('search-filters');
  await app.text('Ce que je peux réserver').scrollIntoViewIfNeeded();
  await shoot('search-filters-end');
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await expect(app.button('28')).toBeAttached();
  await shoot('search-calendar');
  await page.goto('/search?q=jazz&when=tonight&near=Lyon&at=45.758_4.835_69&km=10');
  await expect(app.text('Toutes les dates')).toBeVisible();
  await shoot('search-none');

  await app.button('Réinitialiser les filtres').click();
  await app.field('Recherche').fill('atleier');
  await expect(app.text('Résultats approchants')).toBeVisible();
  await app.field('Recherche').blur();
  await shoot('search-near-matches');
  await app.field('Recherche').fill('nantes');
  await expect(app.text('Nantes et ses environs')).toBeVisible();
  await shoot('search-town');
  await app.button('Effacer').click();
  await expect(app.text('Recherches récentes')).toBeVisible();
  await shoot('search-blank');
});

test('map', async ({ app, page, shoot }) => {
  await app.open('/search');
  await page.getByRole('radio', { name: 'Carte' }).click();
  await expect(app.button(/^\d+ événements$/)).toBeVisible();
  await shoot('map-france');
  await page.goto('/search?near=Lyon&at=45.758_4.835_69&km=5');
  await page.getByRole('radio', { name: 'Carte' }).click();
  await app.button(/€$/).press('Enter');
  await shoot('map-town');
});

test('favourites', async ({ app, shoot }) => {
  await app.open('/favourites', { as: demo.lea });
  await expect(app.button(/^Retirer/)).toBeVisible();
  await shoot('favourites');
});

test('empty tabs', async ({ app, shoot }) => {
  await app.open('/favourites', { as: demo.hugo });
  await expect(app.heading('Pas encore de favori')).toBeVisible();
  await shoot('favourites-empty');
  await app.tab('Billets').click();
  await expect(app.heading('Pas encore de billet')).toBeVisible();
  await shoot('tickets-empty');
});
