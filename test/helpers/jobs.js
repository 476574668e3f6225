import { service, sql } from './backend.js';
import { waitUntil } from './waitUntil.js';

async function outboxIsQuiet() {
  await service.invoke('jobs/drain');
  const busy = await sql`select from private.outbox where run_at <= now() or leased_until > now() limit 1`;
  return busy.length === 0;
}

/** Skips the wait of every row that failed and is backing off. */
export const makeRetriesDue = () => sql`update private.outbox set run_at = now() where attempts > 0`;

/** Frees the rows of workers that were stopped. */
export const endLeases = () => sql`update private.outbox set leased_until = now() where leased_until is not null`;

/** Works the outbox until no row is due or leased. Rows that failed stay, backing off. */
export const drainJobs = ({ patienceMs = 90_000 } = {}) => waitUntil(outboxIsQuiet, patienceMs);

/** One tick of the schedule, followed to its end. With `retry`, rows that are backing off get another try first. */
export async function runJobs({ retry = false, patienceMs } = {}) {
  if (retry) await makeRetriesDue();
  const { failedChores } = await service.invoke('jobs/run');
  await drainJobs({ patienceMs });
  return { failedChores };
}
