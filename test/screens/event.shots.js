import { demo, expect, test } from '../browser/fixtures.js';
import { sql } from '../helpers/backend.js';

const DEMO_INVITATION = '/i/30a030a030a030a030a030a030a030a0';

async function pathOfFirst(condition) {
  const [{ id }] = await sql`select id from events where visibility = 'public' and ${condition} order by start_at`;
  return `/e/${id}`;
}

test('an event', async ({ app, page, shoot }) => {
  await app.open(await pathOfFirst(sql`featured and organiser_id = ${demo.malik.id} and start_at > now()`), {
    as: demo.ines,
  });
  await expect(app.heading('Dans le même esprit')).toBeVisible();
  await shoot('event');
  await app.button('Signaler').scrollIntoViewIfNeeded();
  await shoot('event-end');
  await app.link(/Organisé par/).click();
  await expect(app.text('Ses prochains événements')).toBeVisible();
  await shoot('organiser');

  await page.goto(await pathOfFirst(sql`sold_count = capacity and start_at > now()`));
  await expect(app.text('Cet événement est complet.')).toBeVisible();
  await shoot('event-sold-out');
  await page.goto(
    await pathOfFirst(sql`length(title) = (select max(length(title)) from events join listings using (id))`),
  );
  await expect(app.button('Signaler')).toBeVisible();
  await shoot('event-long-title');
});

test('an invitation', async ({ app, page, shoot }) => {
  await app.open(DEMO_INVITATION);
  await expect(app.text('Inès vous invite')).toBeVisible();
  await shoot('invitation');
  await page.goto('/i/0000');
  await expect(app.heading('Ce lien ne s’ouvre plus')).toBeVisible();
  await shoot('invitation-dead');
});

test('the link, as its organiser', async ({ app, shoot }) => {
  await app.open(DEMO_INVITATION, { as: demo.ines });
  await app.button('Remplacer le lien').scrollIntoViewIfNeeded();
  await shoot('invitation-link');
  await app.button('Afficher en QR code').click();
  await expect(app.heading('Scannez, c’est ouvert')).toBeVisible();
  await shoot('invitation-qr');
});
