import { transact } from '../_shared/database.js';
import { wakeJobs } from '../_shared/wakeJobs.js';
import { batchWorkers, workers } from './registry.js';
import { withinTimeLimit } from './timeLimit.js';

// A hosted function gets 2 s of CPU and 150 s in all, so a long queue is handed on from call to call.
const BATCHES_PER_CALL = 5;
const LAST_CLAIM_MS = 20_000;

const MAX_ERROR_LENGTH = 500;

async function runJob({ kind, payload }) {
  if (!workers[kind]) throw new Error(`No worker for ${kind}`);
  await withinTimeLimit(() => workers[kind](payload));
}

/** Resolves to an error or nothing for each job. */
function runBatch(jobs) {
  const batchWorker = batchWorkers[jobs[0].kind];
  if (!batchWorker) return Promise.all(jobs.map((job) => runJob(job).catch((error) => error)));
  return withinTimeLimit(() => batchWorker(jobs.map((job) => job.payload))).catch((error) => jobs.map(() => error));
}

// PostgreSQL refuses a NUL or half a character, and with it the outcome of the whole batch.
const storable = (error) => `${error.message}`.slice(0, MAX_ERROR_LENGTH).replaceAll('\0', '').toWellFormed();

export async function drain() {
  const tally = { done: 0, failed: 0 };
  const lastClaim = Date.now() + LAST_CLAIM_MS;

  for (let batches = 0; batches < BATCHES_PER_CALL && Date.now() < lastClaim; batches++) {
    const lease = crypto.randomUUID();
    const jobs = await transact('claim_jobs', { lease });
    if (jobs.length === 0) return tally;

    const errors = await runBatch(jobs);
    const outcomes = jobs.map(({ id }, index) => ({ id, error: errors[index] ? storable(errors[index]) : null }));
    await transact('settle_jobs', { lease, outcomes });
    for (const { error } of outcomes) tally[error === null ? 'done' : 'failed']++;
  }

  wakeJobs();
  return tally;
}
