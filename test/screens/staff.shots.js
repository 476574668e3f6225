import { demo, expect, test } from '../browser/fixtures.js';
import { arrangeFailingRefund } from '../helpers/staff.js';

/** Photographs a queue and the file of the item named `item`, which is open once `action` shows. */
async function visit({ app, shoot }, queue, item, action) {
  await app.open(`/staff/${queue}`, { as: demo.nora });
  await expect(app.text(item).first()).toBeVisible();
  await shoot(`staff-${queue}`);
  await app.text(item).first().click();
  await expect(app.button(action)).toBeEnabled();
  await shoot(`staff-${queue}-file`);
}

test('what staff decide', async ({ app, shoot }) => {
  await app.open('/staff', { as: demo.nora });
  await expect(app.text(/signalements ouverts/)).toBeVisible();
  await shoot('staff');

  await visit({ app, shoot }, 'reports', /^Poker/, 'Suspendre');
  await app.button('Suspendre').click();
  await expect(app.field('Motif')).toBeVisible();
  await shoot('staff-suspend');

  await visit({ app, shoot }, 'verifications', 'Clara L.', 'Valider');
  await app.button('Refuser').click();
  await app.button('Illisible').click();
  await shoot('staff-reject');

  await visit({ app, shoot }, 'support', 'Camille C.', 'Clore la conversation');
  await arrangeFailingRefund();
  await visit({ app, shoot }, 'transfers', /^Remboursement de/, 'Relancer maintenant');
});

test('what staff manage', async ({ app, page, shoot }) => {
  await visit({ app, shoot }, 'featuring', /^Publié$/, 'Retirer de l’affiche');

  await page.goto('/staff/people');
  await app.field('Nom ou e-mail').fill('xqzvw');
  await expect(app.text('Aucun résultat')).toBeVisible();
  await shoot('staff-no-match');
  await page.goto(`/staff/people/${demo.malik.id}`);
  await expect(app.text('Derniers événements')).toBeVisible();
  await shoot('staff-person');

  await page.goto('/staff/log');
  await expect(app.text(/Nora · /).first()).toBeVisible();
  await shoot('staff-log');
  await app.goOffline();
  await page.goto('/staff/events');
  await expect(app.button('Réessayer')).toBeVisible();
  await shoot('staff-offline');
});
