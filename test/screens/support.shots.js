import sharp from 'sharp';
import { demo, expect, test } from '../browser/fixtures.js';
import { choosePicture } from '../browser/pictures.js';
import { createGuest } from '../helpers/people.js';

test('reading support', async ({ app, shoot }) => {
  await app.open('/support', { as: demo.lea });
  // Léa's reply stays unread for the other pictures.
  await app.breakCall('support/read');
  await expect(app.text('Nouvelle réponse')).toBeVisible();
  await shoot('support');
  await app.text('Nouvelle réponse').click();
  await expect(app.text('Nora, équipe Lampion')).toBeVisible();
  await shoot('support-thread');

  await app.button('Retour').click();
  await app.button('Nouvelle conversation').click();
  await app.button(/^Sujet/).click();
  await expect(app.text('Vos billets')).toBeVisible();
  await shoot('support-subjects');
  await app.button(/^Jazz à la bougie/).click();
  await shoot('support-new');
});

test('writing to support', async ({ app, shoot }) => {
  await app.open('/support', { as: await createGuest({ language: 'fr' }) });
  await expect(app.text('Nous sommes là')).toBeVisible();
  await shoot('support-empty');
  await app.button('Nouvelle conversation').click();
  await app.field('Votre message').fill('Bonjour, puis-je utiliser cette image comme couverture ?');
  await choosePicture(app.button('Ajouter une image'), await sharp('assets/brand/welcome.webp').jpeg().toBuffer());
  await expect(app.text('Image jointe')).toBeVisible();
  await shoot('support-new-picture');
  await app.button('Envoyer').click();
  await expect(app.button(/^Agrandir/).locator('img')).toBeVisible();
  await shoot('support-thread-picture');

  await app.goOffline();
  await app.field('Votre message').fill('Je l’ai dessinée moi-même, et j’aimerais la garder pour toutes mes soirées.');
  await app.button('Envoyer').click();
  await expect(app.page.getByRole('alert')).toBeVisible();
  await shoot('support-thread-offline');
});
