import { setTimeout as sleep } from 'node:timers/promises';
import { storeDemoSpecimens } from './specimens.js';
import { describe, runsInDocker, supabase } from './supabaseCommand.js';
import { writeFunctionSettings } from './workdir.js';

const PATIENCE_MS = 180_000;

// `supabase start` returns before the functions have loaded.
async function waitForFunctions({ url, anonKey, logFile }) {
  const probe = { method: 'POST', headers: { apikey: anonKey }, body: JSON.stringify({ text: 'Lyon' }) };
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(200)) {
    const reply = await fetch(`${url}/functions/v1/places/towns`, probe).catch(() => null);
    if (reply?.ok) return;
  }
  throw new Error(`The functions did not answer. See ${logFile ?? 'the output of "supabase functions serve"'}.`);
}

/** Starts a local Supabase, from an empty database if `rebuild` is set, and returns its addresses and keys. */
export async function startSupabase(instance, { rebuild = false, providers = true } = {}) {
  await writeFunctionSettings(instance, { providers });
  // The stock CLI resets only a running stack, whereas an emulator's reset also starts it.
  if (!rebuild || (await runsInDocker())) await supabase(instance, 'start');
  if (rebuild) await supabase(instance, 'db', 'reset');
  const backend = await describe(instance);
  await waitForFunctions(backend);
  await storeDemoSpecimens(backend);
  return backend;
}

export const stopSupabase = (instance) => supabase(instance, 'stop');

// `supabase status` succeeds even when nothing runs.
export const isRunning = ({ apiPort }) => fetch(`http://127.0.0.1:${apiPort}`).then(Boolean, () => false);
