import { demo, expect, test } from '../browser/fixtures.js';
import { codeMailedTo } from '../helpers/people.js';

test('signing up', async ({ app, page, shoot }, { project }) => {
  const email = `camille.${project.name}@lampion.test`;
  await page.goto('/');
  await expect(app.field('Adresse e-mail')).toBeVisible();
  await shoot('account-welcome');

  await app.field('Adresse e-mail').fill(email);
  await app.button('Recevoir mon code').click();
  await app.field('Code').fill('1234567');
  await expect(app.text('Ce code est incorrect')).toBeVisible();
  await shoot('account-code-wrong');

  await app.field('Code').clear();
  await app.field('Code').fill(await codeMailedTo(email));
  await app.field('Prénom ou pseudo').fill('Camille');
  await app.field('Date de naissance').fill(`0101${new Date().getFullYear() - 16}`);
  await app.button(/^Ville/).click();
  await app.field('Commune ou code postal').fill('saint denis');
  await expect(app.text('La Réunion (974)')).toBeVisible();
  await shoot('account-town-picker');

  await app.text('La Réunion (974)').click();
  await app.button('Continuer').click();
  await expect(app.text('Il faut avoir 18 ans')).toBeVisible();
  await shoot('account-setup-under-age');
});

test('profile', async ({ app, shoot }) => {
  await app.open('/profile', { as: demo.malik });
  await expect(app.button('Modifier mon profil')).toBeVisible();
  await shoot('account-profile');
  await app.button('Se déconnecter').click();
  await shoot('account-sign-out');
  await app.button('Annuler').click();
  await app.button('Modifier mon profil').click();
  await expect(app.field('Prénom ou pseudo')).toBeVisible();
  await shoot('account-edit');
});

test('visitor', async ({ app, page, shoot }) => {
  await app.open('/profile');
  await expect(app.button('Se connecter')).toBeVisible();
  await shoot('account-profile-visitor');
  await page.goto('/nowhere');
  await expect(app.heading('Page introuvable')).toBeVisible();
  await shoot('not-found');
});
