import { readStored, writeStored } from '../cache/accountStorage';

// The attempt whose end the buyer has not seen, as `{ eventId, quantity, requestId, orderId?, at }`.
const UNFINISHED = 'unfinishedPurchase';
// By then its hold is over, and any tickets show on the event's page.
const RELEVANT_FOR_MS = 30 * 60_000;

export const rememberPurchase = (attempt) => writeStored(UNFINISHED, { ...attempt, at: Date.now() });

export async function unfinishedPurchaseOf(eventId) {
  const attempt = await readStored(UNFINISHED);
  return attempt?.eventId === eventId && Date.now() - attempt.at < RELEVANT_FOR_MS ? attempt : null;
}

export const forgetPurchase = () => writeStored(UNFINISHED, null);

export async function noteTicketsSeen(orderId) {
  if ((await readStored(UNFINISHED))?.orderId === orderId) await forgetPurchase();
}
