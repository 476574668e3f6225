import { Hono } from 'hono';

/** How tests steer and inspect the fake: `POST /control/<command>`. See test/helpers/payments.js. */
export function controlRoutes({ books, faults, webhooks, repliesByKey }) {
  const commands = {
    list: ({ type, ...fields }) => books.list(type, fields),
    change: ({ type, id, changes }) => books.change(type, id, changes),
    calls: () => faults.calls,
    fault: faults.plan,
    webhooks: ({ mode }) => webhooks.setMode(mode),
    'release-webhooks': webhooks.release,
    'lapse-keys': () => repliesByKey.clear(),
    behave() {
      faults.clear();
      webhooks.setMode('send');
    },
  };

  const app = new Hono();
  for (const [name, run] of Object.entries(commands)) {
    app.post(`/${name}`, async (context) => context.json((await run(await context.req.json())) ?? null));
  }
  return app;
}
