import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { timingSafeEqual } from 'hono/utils/buffer';
import { decode } from 'hono/jwt';
import { service } from './database.js';
import { Refusal } from './refusal.js';

const bearerOf = (request) => request.header('authorization')?.replace(/^Bearer /i, '') ?? '';

// Signed out, the SDK sends the project's key as the bearer: either not a JWT, or one without a subject.
function claimsToBeSomeone(token) {
  try {
    return Boolean(decode(token).payload.sub);
  } catch {
    return false;
  }
}

async function signedIn(request) {
  const { data, error } = await service.auth.getUser(bearerOf(request));
  if (isAuthRetryableFetchError(error)) throw error;
  if (!data.user) throw new Refusal('sign_in_required', 401);
  return data.user.id;
}

/** Who may call a route. Each resolves to the caller's user id, or null when there is none. */
export const callers = {
  signedIn,
  maybeSignedIn: (request) => (claimsToBeSomeone(bearerOf(request)) ? signedIn(request) : null),
  anyone: () => null,
  async service(request) {
    const isService = await timingSafeEqual(bearerOf(request), Deno.env.get('SUPABASE_SERVICE_ROLE_KEY'));
    if (!isService) throw new Refusal('forbidden', 403);
    return null;
  },
};
