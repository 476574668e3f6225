import { supabase } from './client';

const PING_TIMEOUT_MS = 8000;

let isPingInFlight = false;

/** Sends a minimal request to update the connection state. It skips `send`, which rejects if NetInfo is offline. */
export async function pingServer() {
  // With an expired token, each request first waits up to 25 s for a token refresh, so pings would accumulate.
  if (isPingInFlight) return;
  isPingInFlight = true;
  try {
    await supabase.from('themes').select('id').limit(1).abortSignal(AbortSignal.timeout(PING_TIMEOUT_MS)).retry(false);
  } finally {
    isPingInFlight = false;
  }
}
