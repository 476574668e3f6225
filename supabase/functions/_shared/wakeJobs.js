import { service } from './database.js';

/** Has the outbox drained now, without making the caller wait. If the call is lost, the schedule catches up. */
export function wakeJobs() {
  const draining = service.functions.invoke('jobs/drain', { body: {} });
  globalThis.EdgeRuntime?.waitUntil(draining);
}
