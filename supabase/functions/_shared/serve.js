import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { callers } from './callers.js';
import { Refusal } from './refusal.js';
import { wakeJobs } from './wakeJobs.js';

const MAX_BODY_BYTES = 32 * 1024;

const refuse = (code, status) => () => {
  throw new Refusal(code, status);
};

export async function readInput(request, schema) {
  const parsed = schema.safeParse(await request.json().catch(refuse('invalid_input')));
  if (parsed.success) return parsed.data;
  const fields = Object.fromEntries(parsed.error.issues.map((issue) => [issue.path.join('.'), issue.message]));
  throw new Refusal('invalid_input', 400, fields);
}

function answerError(error, context) {
  if (error instanceof Refusal) {
    return context.json({ error: { code: error.code, fields: error.fields } }, error.status);
  }
  console.error(context.req.path, error);
  return context.json({ error: { code: 'server_error' } }, 500);
}

/**
 * Serves `POST /<name>/<route>` for each route:
 * - `caller`: a key of `callers`; `signedIn` unless said otherwise.
 * - `input`: the zod schema of the JSON body. Without one, `run` reads the request itself.
 * - `run({ userId, input, request })`: returns the JSON reply, or throws a Refusal.
 * - `writesOutbox`: the transaction may have queued something for the jobs function.
 */
export function serve(name, routes) {
  const app = new Hono().basePath(`/${name}`);
  app.use(cors({ maxAge: 86400 }), bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuse('too_large', 413) }));

  for (const [path, { caller = 'signedIn', input: schema, run, writesOutbox }] of Object.entries(routes)) {
    app.post(`/${path}`, async (context) => {
      const request = context.req;
      const userId = await callers[caller](request);
      const input = schema && (await readInput(request, schema));
      const reply = await run({ userId, input, request });
      if (writesOutbox) wakeJobs();
      return context.json(reply || {});
    });
  }

  app.all('*', refuse('route_unknown', 404));
  app.onError(answerError);
  Deno.serve(app.fetch);
}
