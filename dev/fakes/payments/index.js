import { Hono } from 'hono';
import { openBooks } from './books.js';
import { controlRoutes } from './controls.js';
import { createFaults } from './faults.js';
import { gatewayRoutes } from './gateway.js';
import { hostedRoutes } from './hosted.js';
import { createWebhooks } from './webhooks.js';

/** The development database outlives a restart, so the books that its orders point to must too. */
export const DEV_BOOKS_FILE = '.local/fake-payments.json';

export function fakePayments(instance, backend) {
  const webhooks = createWebhooks(backend);
  const provider = {
    webhooks,
    books: openBooks({ file: instance.name === 'dev' && DEV_BOOKS_FILE, onChange: webhooks.announce }),
    faults: createFaults(),
    repliesByKey: new Map(),
    publicUrl: `${backend.fakesUrl}/payments`,
  };
  return new Hono()
    .route('/', gatewayRoutes(provider))
    .route('/', hostedRoutes(provider))
    .route('/control', controlRoutes(provider));
}
