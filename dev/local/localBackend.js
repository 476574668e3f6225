import { startFakes } from '../fakes/server.js';
import { connectSdk } from './clients.js';
import { devInstance } from './instances.js';
import { openToNetwork } from './network.js';
import { mailedCodes } from './signInCodes.js';
import { isRunning, startSupabase, stopSupabase } from './stack.js';

const CODES_EVERY_MS = 500;
const JOBS_EVERY_MS = 15_000;

async function printCodesAsTheyArrive(backend) {
  let printed = (await mailedCodes(backend)).length;
  return setInterval(async () => {
    // The mail is out of reach for a moment while `npm run db:reset` runs.
    const mails = await mailedCodes(backend).catch(() => null);
    if (!mails) return;
    for (const { email, code } of mails.slice(printed)) console.log(`Sign-in code for ${email}: ${code}`);
    printed = mails.length;
  }, CODES_EVERY_MS);
}

function scheduleJobs({ url, serviceKey }) {
  const service = connectSdk(url, serviceKey);
  return setInterval(() => service.functions.invoke('jobs/run', { body: {} }), JOBS_EVERY_MS);
}

/** Everything behind `npm start`: Supabase with the demo, the fake providers, the jobs' schedule and sign-in codes. */
export async function startLocalBackend({ forPhone }) {
  console.log('Starting the local Supabase…');
  const wasRunning = await isRunning(devInstance);
  const backend = await startSupabase(devInstance);
  const fromApp = forPhone ? await openToNetwork(backend) : backend;
  const stopFakes = await startFakes(devInstance, { ...backend, fakesUrl: fromApp.fakesUrl });
  const timers = [await printCodesAsTheyArrive(backend), scheduleJobs(backend)];
  console.log(
    `Supabase answers at ${backend.url}. Sign in with any e-mail, or one from dev/README.md: its code appears here.`,
  );

  async function stop() {
    timers.forEach(clearInterval);
    await stopFakes();
    if (!wasRunning) await stopSupabase(devInstance);
  }
  return { backend: fromApp, stop };
}
