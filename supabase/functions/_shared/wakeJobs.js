import { setTimeout as sleep } from 'node:timers/promises';
import { service } from './database.js';

const GATHER_MS = 500;

let nextCall = null;

async function callAfterGathering() {
  await sleep(GATHER_MS);
  nextCall = null;
  await service.functions.invoke('jobs/drain', { body: {} });
}

/**
 * Has the outbox drained now, without making the caller wait. A burst of writes shares one call.
 * If the call is lost, the schedule catches up.
 */
export function wakeJobs() {
  nextCall ??= callAfterGathering();
  globalThis.EdgeRuntime?.waitUntil(nextCall);
}
