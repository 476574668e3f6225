import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it returns a truthy value, and resolves to that value. Rejects after `timeoutMs`. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms without a truthy value from: ${getValue}`);
}
