import { transact } from '../_shared/database.js';

// What is left after that many shares waits for the next tick.
const MAX_SHARES = 10;

async function repeatUntilDone(name) {
  for (let shares = 0; shares < MAX_SHARES; shares++) {
    if ((await transact(name)) === 0) return;
  }
}

const endPastEvents = () => repeatUntilDone('end_past_events');
const cancelEventsSuspendedAtStart = () => repeatUntilDone('cancel_events_suspended_at_start');
const sendReminders = () => repeatUntilDone('send_reminders');
const pruneOldRows = () => repeatUntilDone('prune_old_rows');
const pruneAbandonedFiles = () => transact('prune_abandoned_files');
const refreshFrequentTerms = () => transact('refresh_frequent_terms');

export const housekeepingChores = [
  endPastEvents,
  cancelEventsSuspendedAtStart,
  sendReminders,
  pruneOldRows,
  pruneAbandonedFiles,
  refreshFrequentTerms,
];
