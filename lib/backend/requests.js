import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { AppError } from '../AppError';
import { supabase } from './client';
import { hasNetwork, isOnline, watchConnection } from './connection';

/**
 * Offline, the SDK tries to renew an expired token for 25 s, then sends the request as a visitor's.
 * This gives up at the first failed try, before anything is sent.
 */
export function sessionReady() {
  if (!hasNetwork()) return Promise.reject(new AppError('offline'));
  let stopWatching;
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new AppError('offline'));
    stopWatching = watchConnection(() => isOnline() || giveUp());
    supabase.auth.getSession().then(({ error }) => (isAuthRetryableFetchError(error) ? giveUp() : resolve()), reject);
  }).finally(() => stopWatching());
}

function codeOf(error, status) {
  if (!status) return 'offline';
  if (/^PT4/.test(error.code)) return error.message;
  return { 400: 'invalid_input', 401: 'sign_in_required', 403: 'forbidden' }[status] ?? 'server_error';
}

/** Sends a query built with `supabase.from(…)`. Like `rpc` and `invoke`, it resolves to the data or throws an AppError. */
export async function send(query, { signal } = {}) {
  await sessionReady();
  const { data, error, status } = await query.abortSignal(signal).retry(false);
  if (error) throw new AppError(codeOf(error, status), { cause: error });
  return data;
}

export const rpc = (name, args, options) => send(supabase.rpc(name, args), options);

export async function invoke(route, body = {}, { signal } = {}) {
  await sessionReady();
  const { data, error, response } = await supabase.functions.invoke(route, { body, signal });
  if (!error) return data;
  if (!response) throw new AppError('offline', { cause: error });
  const refusal = (await response.json().catch(() => null))?.error;
  throw new AppError(refusal?.code ?? 'server_error', { fields: refusal?.fields });
}
