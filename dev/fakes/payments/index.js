import path from 'node:path';
import { Hono } from 'hono';
import { openBooks } from './books.js';
import { controlRoutes } from './controls.js';
import { createFaults } from './faults.js';
import { gatewayRoutes } from './gateway.js';
import { hostedRoutes } from './hosted.js';
import { createWebhooks } from './webhooks.js';

export function fakePayments(instance, backend) {
  // The development database outlives a restart, so the books that its orders point to must too.
  const file = instance.name === 'dev' && path.join(instance.workdir, '.local/fake-payments.json');
  const webhooks = createWebhooks(backend);
  const provider = {
    webhooks,
    books: openBooks({ file, onChange: webhooks.announce }),
    faults: createFaults(),
    repliesByKey: new Map(),
    publicUrl: `${backend.fakesUrl}/payments`,
  };
  return new Hono()
    .route('/', gatewayRoutes(provider))
    .route('/', hostedRoutes(provider))
    .route('/control', controlRoutes(provider));
}
