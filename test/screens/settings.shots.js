import { demo, expect, test } from '../browser/fixtures.js';
import { createGuest } from '../helpers/people.js';

test('inbox', async ({ app, shoot }) => {
  await app.open('/inbox', { as: demo.lea });
  await expect(app.text(/billets? (est|sont) prêts?/).first()).toBeVisible();
  await shoot('inbox');
  await app.open('/settings/delete-account');
  await expect(app.heading(/^Vous renoncez/)).toBeVisible();
  await shoot('settings-delete-guest');
});

test('settings', async ({ app, shoot }) => {
  await app.open('/settings', { as: demo.malik });
  await expect(app.text('Vos événements')).toBeVisible();
  await shoot('settings');
  await app.button(/^Langue/).click();
  await expect(app.text('Comme cet appareil')).toBeInViewport();
  await shoot('settings-language');
  await app.button('Fermer').click();
  await app.button('Supprimer le compte').click();
  await expect(app.heading(/seront annulés/)).toBeVisible();
  await shoot('settings-delete-organiser');
  await app.text('Vous pourrez revenir').scrollIntoViewIfNeeded();
  await shoot('settings-delete-data');
  await app.button('Supprimer mon compte').click();
  await shoot('settings-delete-question');
});

test('a new member', async ({ app, shoot }) => {
  const guest = await createGuest();
  for (const { id } of [demo.malik, demo.ines]) await guest.invoke('safety/block', { organiserId: id });
  await app.open('/settings/blocked', { as: guest });
  await expect(app.button(/^Débloquer Malik/)).toBeVisible();
  await shoot('settings-blocked');
  await app.open('/inbox');
  await expect(app.heading('Rien de neuf pour l’instant')).toBeVisible();
  await shoot('inbox-empty');
});

test('a visitor', async ({ app, shoot }) => {
  await app.open('/settings');
  await expect(app.button('À propos')).toBeVisible();
  await shoot('settings-visitor');
  await app.button('À propos').click();
  await expect(app.text('GeoNames')).toBeVisible();
  await shoot('settings-about');
});
