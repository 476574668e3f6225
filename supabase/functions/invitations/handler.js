import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { Refusal } from '../_shared/refusal.js';
import { serve } from '../_shared/serve.js';

// Anything that cannot be a token is looked up as an empty one, so PostgreSQL never quotes it in an error.
const tokenInput = z.object({
  token: z.string().trim().toLowerCase().pipe(z.hex().max(200).catch('')),
});
const eventInput = z.object({ eventId: z.uuid() });

const originOf = (request) => request.header('x-forwarded-for')?.split(',')[0] ?? '';

async function open({ userId, input, request }) {
  const outcome = await transact('open_invitation', { actor: userId, token: input.token, origin: originOf(request) });
  if (outcome.overLimit) throw new Refusal('too_many_wrong_links', 429);
  if (outcome.dead) throw new Refusal('invitation_not_found', 404);
  return outcome;
}

const linkRoute = (transaction, args) => ({
  input: eventInput,
  run: async ({ userId, input }) => ({
    link: await transact(transaction, { actor: userId, event_id: input.eventId, ...args }),
  }),
});

serve('invitations', {
  open: { caller: 'maybeSignedIn', input: tokenInput, run: open },
  reopen: {
    input: eventInput,
    run: ({ userId, input }) => transact('reopen_invitation', { actor: userId, event_id: input.eventId }),
  },
  link: linkRoute('read_event_link'),
  replace: linkRoute('replace_event_link'),
  disable: linkRoute('switch_event_link', { enabled: false }),
  enable: linkRoute('switch_event_link', { enabled: true }),
});
