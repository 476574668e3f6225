import { randomUUID } from 'expo-crypto';
import { AppError } from '../AppError';
import { abandonOrder, createOrder, createPayment, settleOrder } from './ticketsRepository';
import { rememberPurchase, unfinishedPurchaseOf } from './unfinishedPurchase';

const MAX_POLL_COUNT = 15;
const POLL_INTERVAL_MS = 2000;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Resolves to the order after `confirm()` returned `outcome`. Its status can still be `pending`. */
async function resolveOrder(orderId, outcome) {
  // The buyer may still be paying, so the payment must not be cancelled.
  if (outcome === 'unknown') return settleOrder(orderId);

  let order = outcome === 'finished' ? await settleOrder(orderId) : await abandonOrder(orderId);
  for (let pollCount = 0; order.status === 'pending' && pollCount < MAX_POLL_COUNT; pollCount++) {
    await sleep(POLL_INTERVAL_MS);
    order = await settleOrder(orderId);
  }
  return outcome === 'timeout' && order.failure === 'abandoned' ? { ...order, failure: 'timeout' } : order;
}

// The buyer may already have been charged, so a failed request must not be reported as a failed payment.
function throwUnconfirmedError(cause) {
  throw new AppError('payment_unconfirmed', { cause });
}

async function payOrder({ id, amountCents }, title, confirm) {
  const outcome = await confirm({ ...(await createPayment(id)), amountCents, title });
  return resolveOrder(id, outcome).catch(throwUnconfirmedError);
}

/** Resolves to the order whose payment page closed after `confirm()` had already returned `'unknown'`. */
export const resolveClosedPayment = (orderId) => resolveOrder(orderId, 'closed').catch(throwUnconfirmedError);

/** Resolves to the order as it ends. An attempt whose end was never seen may have been paid, so that is asked first. */
export async function buyTickets(event, quantity, confirm) {
  const unfinished = await unfinishedPurchaseOf(event.id);
  const earlier = unfinished?.orderId && (await settleOrder(unfinished.orderId));
  if (earlier?.status === 'paid') return earlier;

  const repeats = unfinished?.quantity === quantity && (!earlier || earlier.status === 'pending');
  const attempt = { eventId: event.id, quantity, requestId: repeats ? unfinished.requestId : randomUUID() };
  if (!earlier) await rememberPurchase(attempt);
  const order = await createOrder({ ...attempt, expectedPriceCents: event.priceCents });
  if (order.status !== 'pending') return order;

  await rememberPurchase({ ...attempt, orderId: order.id });
  return payOrder(order, event.title, confirm);
}
