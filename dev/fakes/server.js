import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { runsInDocker } from '../local/supabaseCommand.js';
import { fakePayments } from './payments/index.js';
import { startMailFake } from './mail.js';
import { pushFake } from './push.js';
import { walletFake } from './wallet.js';

/** One server that stands in for every provider. `backend` is the local Supabase that it sends webhooks to. */
export async function startFakes(instance, backend) {
  // A container cannot reach a server that listens on loopback alone.
  const hostname = (await runsInDocker()) ? '0.0.0.0' : '127.0.0.1';
  const app = new Hono().use(cors());
  app.route('/payments', fakePayments(instance, backend));
  const mail = await startMailFake(instance.smtpPort, hostname);
  app.route('/mail', mail.controls);
  app.route('/push', pushFake());
  app.route('/wallet', walletFake(`${backend.fakesUrl}/wallet`));

  const server = serve({ fetch: app.fetch, port: instance.fakesPort, hostname, overrideGlobalObjects: false });
  await once(server, 'listening');

  return async function stopFakes() {
    server.close();
    server.closeAllConnections();
    await mail.stop();
  };
}
