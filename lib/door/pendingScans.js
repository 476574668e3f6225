import { randomUUID } from 'expo-crypto';
import { getStoredValue, updateStored } from '../cache/useStored';
import { reportCrash } from '../crashReports/crashReports';

const STORAGE_KEY = 'pendingScans';

// A reused scanId replays "valid" for whoever presents the ticket, so a pending scan expires after its last attempt.
export const PENDING_SCAN_TTL_MS = 60 * 60 * 1000;

const removeExpiredScans = (scans) => (scans ?? []).filter((scan) => scan.expiresAt > Date.now());

const removeScan = (scans, ticketKey) => scans.filter((scan) => scan.ticketKey !== ticketKey);

async function findPendingScan(ticketKey) {
  const scans = removeExpiredScans(await getStoredValue(STORAGE_KEY));
  return scans.find((scan) => scan.ticketKey === ticketKey);
}

// A full disk must not stop scanning: if the write fails, the in-memory copy is still updated.
function updatePendingScans(update) {
  return updateStored(STORAGE_KEY, (scans) => update(removeExpiredScans(scans))).catch(reportCrash);
}

/**
 * Calls `sendRequest(scanId)` and resolves to its response. `ticketKey` is the scanned code or the ticket's id.
 * `scanId` is an idempotency key. It is persisted before the request and reused until a response arrives, so a retry
 * after a lost response or an app restart returns the original verdict instead of `already_used`.
 */
export async function sendWithScanId(ticketKey, sendRequest) {
  const previousAttempt = await findPendingScan(ticketKey);
  const scanId = previousAttempt?.scanId ?? randomUUID();
  const pendingScan = { ticketKey, scanId, expiresAt: Date.now() + PENDING_SCAN_TTL_MS };

  await updatePendingScans((scans) => [...removeScan(scans, ticketKey), pendingScan]);
  const response = await sendRequest(scanId);
  await updatePendingScans((scans) => removeScan(scans, ticketKey));
  return response;
}

/** Call after an undo or a refund, which can make the verdict recorded for a pending scanId stale. */
export const clearPendingScans = () => updatePendingScans(() => []);
