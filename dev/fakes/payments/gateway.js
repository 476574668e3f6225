import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { FAKE_KEYS } from '../keys.js';
import { clientSecretOf, isPayable } from './card.js';

/** Why a transfer cannot be made, if it cannot. */
const OBJECTIONS = {
  refund(books, { destination, amountCents }) {
    const intent = books.find('intent', destination);
    if (intent.status !== 'succeeded') return 'Nothing was charged';
    // Resetting the database makes the demo's payments whole again, under the same ids.
    const earlier = intent.isDemo
      ? []
      : books.list('refund', { destination }).filter(({ status }) => status !== 'failed');
    const returned = earlier.reduce((sum, refund) => sum + refund.amountCents, 0);
    return returned + amountCents > intent.amountCents ? 'More than was charged' : null;
  },
  payout: (books, { destination }) =>
    books.find('account', destination).status === 'active' ? null : 'The account cannot receive payouts',
};

/** The HTTP contract of docs/payments.md. */
export function gatewayRoutes({ books, faults, repliesByKey, publicUrl }) {
  const app = new Hono();

  function route(operation, method, path, run) {
    app.on(method, path, bearerAuth({ token: FAKE_KEYS.payments }), async (context) => {
      const { req } = context;
      const input = { ...req.param(), ...req.query(), ...(method === 'POST' && (await req.json())) };
      const key = req.header('idempotency-key');
      function act(status) {
        const reply = repliesByKey.get(key) ?? structuredClone(run(input, status));
        if (key) repliesByKey.set(key, reply);
        return reply;
      }
      return context.json(await faults.play({ operation, input, key }, act, req.raw.signal));
    });
  }

  const present = (intent) => ({
    ...intent,
    clientSecret: clientSecretOf(intent),
    pageUrl: `${publicUrl}/pay/${intent.id}`,
  });

  route('create_intent', 'POST', '/intents', (input) =>
    present(books.add('intent', { ...input, status: 'open', paidAt: null })),
  );
  route('read_intent', 'GET', '/intents/:id', ({ id }) => present(books.find('intent', id)));
  route('cancel_intent', 'POST', '/intents/:id/cancel', ({ id }) => {
    const intent = books.find('intent', id);
    return present(isPayable(intent) ? books.change('intent', id, { status: 'cancelled' }) : intent);
  });

  for (const [kind, objectTo] of Object.entries(OBJECTIONS)) {
    route(`create_${kind}`, 'POST', `/${kind}s`, (input, status = 'succeeded') => {
      const failure = status === 'failed' ? 'Refused by the bank' : objectTo(books, input);
      return books.add(kind, { ...input, status: failure ? 'failed' : status, failure });
    });
    route(`find_${kind}s`, 'GET', `/${kind}s`, ({ reference }) => books.list(kind, { reference }));
  }

  route('create_account', 'POST', '/accounts', (input) => books.add('account', { ...input, status: 'pending' }));
  route('read_account', 'GET', '/accounts/:id', ({ id }) => books.find('account', id));
  route('create_link', 'POST', '/accounts/:id/links', ({ id, returnUrl, language }) => {
    const link = books.add('link', { accountId: books.find('account', id).id, returnUrl, language, status: 'new' });
    return { url: `${publicUrl}/onboard/${link.id}` };
  });

  return app;
}
