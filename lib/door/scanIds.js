import { randomUUID } from 'expo-crypto';

const unanswered = new Map();

/**
 * Calls `send(scanId)`. Until the server has answered about a code or a ticket, every try carries the same id:
 * if only the reply was lost, the guest is still Valid, not Already used.
 */
export async function underOneScanId(subject, send) {
  if (!unanswered.has(subject)) unanswered.set(subject, randomUUID());
  const verdict = await send(unanswered.get(subject));
  unanswered.delete(subject);
  return verdict;
}

/** After an undo or a refund, the answer that an old id would get again may no longer be true. */
export const forgetScanIds = () => unanswered.clear();
