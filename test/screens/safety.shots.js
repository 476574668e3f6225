import { demo, expect, test } from '../browser/fixtures.js';
import { chooseIdentityPictures } from '../browser/pictures.js';
import { sql } from '../helpers/backend.js';
import { createGuest } from '../helpers/people.js';
import { submitIdentity } from '../helpers/safety.js';

const eventForVerifiedGuests = async () =>
  (
    await sql`select id from events where verified_only and status = 'published' and visibility = 'public' order by start_at desc`
  )[0];

const decide = (guest, outcome, reason = null) => sql`
  select decide_verification(${demo.nora.id}, id, ${outcome}, ${reason})
  from verifications where user_id = ${guest.id} and status = 'pending'`;

test('verifying an identity', async ({ app, page, shoot }) => {
  const guest = await createGuest({ language: 'fr' });
  await app.open(`/identity?eventId=${(await eventForVerifiedGuests()).id}`, { as: guest });
  await expect(app.text('Réservé aux invités vérifiés')).toBeVisible();
  await shoot('identity-none');
  await app.button('Envoyer pour vérification').click();
  await shoot('identity-incomplete');

  await chooseIdentityPictures(app);
  const mend = await app.breakCall('submit-identity');
  await app.button('Envoyer pour vérification').click();
  await expect(app.button('Réessayer')).toBeVisible();
  await shoot('identity-failed');
  await mend();
  await app.button('Réessayer').click();
  await expect(app.text('Nous examinons vos photos')).toBeVisible();
  await shoot('identity-pending');

  await decide(guest, 'rejected', 'La photo de la pièce d’identité est floue. Prenez-la à plat, bien éclairée.');
  await page.reload();
  await expect(app.text('Le motif de l’équipe')).toBeVisible();
  await shoot('identity-rejected');

  await submitIdentity(guest);
  await decide(guest, 'verified');
  await page.reload();
  await expect(app.text('Votre identité est vérifiée')).toBeVisible();
  await shoot('identity-verified');
});

test('reporting an event', async ({ app, page, shoot }) => {
  await app.open(`/e/${(await eventForVerifiedGuests()).id}`, { as: await createGuest({ language: 'fr' }) });
  await app.button(/^Signaler/).click();
  await expect(app.text('Arnaque')).toBeVisible();
  await shoot('report');
  await page.getByRole('radio', { name: /^Danger/ }).click();
  await shoot('report-unsafe');
  await app.button('Envoyer le signalement').click();
  await expect(app.heading('Signalement envoyé')).toBeVisible();
  await shoot('report-sent');
});
