import { createClient } from '@supabase/supabase-js';
import { Refusal } from './refusal.js';

const connect = (keyName) =>
  createClient(Deno.env.get('SUPABASE_URL'), Deno.env.get(keyName), {
    auth: { persistSession: false, autoRefreshToken: false },
  });

export const service = connect('SUPABASE_SERVICE_ROLE_KEY');
const visitor = connect('SUPABASE_ANON_KEY');

function unwrap(name, { data, error }) {
  if (!error) return data;
  const refusedWith = /^PT(4\d\d)$/.exec(error.code);
  if (refusedWith) throw new Refusal(error.message, Number(refusedWith[1]));
  // Class 22 is PostgreSQL's verdict on a value itself, such as a NUL in a text.
  if (error.code?.startsWith('22')) throw new Refusal('invalid_input');
  throw new Error(`${name} failed: ${error.code} ${error.message}`);
}

/** Runs one SQL function, which is one transaction, as the service role. */
export async function transact(name, args = {}) {
  return unwrap(name, await service.rpc(name, args));
}

/** Runs one SQL function with the caller's own rights. The database checks their token, which saves a round trip. */
export async function callAsCaller(request, name, args = {}) {
  const call = visitor.rpc(name, args);
  const authorization = request.header('authorization');
  const reply = await (authorization ? call.setHeader('Authorization', authorization) : call);
  if (reply.status === 401) throw new Refusal('sign_in_required', 401);
  return unwrap(name, reply);
}
