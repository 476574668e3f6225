import { bearerAuth } from 'hono/bearer-auth';
import { html } from 'hono/html';
import { FAKE_KEYS } from './keys.js';
import { createRecorder } from './recorder.js';

const ADDED_PAGE = html`<!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test wallet</title>
    <body style="font: 17px system-ui; margin: 20vh 24px; text-align: center">
      <h1>Pass added</h1>
      <p>This is the test wallet. A real provider opens Apple Wallet or Google Wallet here.</p>
    </body>
  </html>`;

/** Stands in for a provider of wallet passes. `publicUrl` is where a browser reaches these routes. */
export function walletFake(publicUrl) {
  const { accept, controls } = createRecorder();

  return controls
    .put('/passes/:id', bearerAuth({ token: FAKE_KEYS.wallet }), async (context) => {
      await accept(await context.req.json());
      return context.json({ url: `${publicUrl}/add/${context.req.param('id')}` });
    })
    .get('/add/:id', (context) => context.html(ADDED_PAGE));
}
