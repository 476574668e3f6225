import { randomUUID } from 'expo-crypto';
import { AppError } from '../AppError';
import { abandonOrder, createOrder, createPayment, settleOrder } from './ticketsRepository';
import { rememberPurchase, unfinishedPurchaseOf } from './unfinishedPurchase';

const POLLS = 15;
const POLL_EVERY_MS = 2000;

const pause = () => new Promise((resolve) => setTimeout(resolve, POLL_EVERY_MS));

async function awaitVerdict(orderId, outcome) {
  let order = await (outcome === 'finished' ? settleOrder : abandonOrder)(orderId);
  for (let poll = 0; order.status === 'pending' && poll < POLLS; poll++) {
    await pause();
    order = await settleOrder(orderId);
  }
  return outcome === 'timeout' && order.failure === 'abandoned' ? { ...order, failure: 'timeout' } : order;
}

async function pay({ id, amountCents }, title, confirm) {
  const outcome = await confirm({ ...(await createPayment(id)), amountCents, title });
  return awaitVerdict(id, outcome).catch((cause) => {
    throw new AppError('payment_unconfirmed', { cause });
  });
}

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
  return pay(order, event.title, confirm);
}
