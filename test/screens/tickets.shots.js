import { demo, expect, test } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';

test('checkout', async ({ app, shoot }, { project }) => {
  const events = await sql`
    select id from events join listings using (id, featured, price_cents, age_min)
    where featured and price_cents > 0 and age_min = 18 and not verified_only and capacity - sold_count > 3
    order by events.start_at desc`;
  // Each size takes its own event: a second order for the same one would replace the first.
  await app.open(`/e/${events[['phone', 'small', 'desk'].indexOf(project.name)].id}/checkout`, { as: demo.ines });
  await app.button('Un billet de plus').click();
  await shoot('checkout');
  await app.button(/^Payer/).click();
  await expect(app.text('Mode test')).toBeVisible();
  await shoot('checkout-sheet');
  await app.button('Simuler un refus').click();
  await expect(app.text('Votre banque a refusé')).toBeVisible();
  await shoot('checkout-declined');
});

test('tickets', async ({ app, page, shoot }) => {
  await app.open('/tickets', { as: demo.lea });
  await expect(app.text('À venir')).toBeVisible();
  await shoot('tickets');
  await page
    .getByRole('link', { name: /2 billets/ })
    .first()
    .click();
  await expect(app.button('Ajouter au Wallet')).toBeVisible();
  await shoot('ticket');
  await app.button('De l’aide pour ce billet').scrollIntoViewIfNeeded();
  await shoot('ticket-end');
  await page
    .getByRole('button', { name: /^QR code/ })
    .first()
    .click();
  await shoot('ticket-enlarged');
});
