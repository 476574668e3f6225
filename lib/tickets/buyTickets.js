import { AppError } from '../AppError';
import { abandonOrder, createOrder, createPayment, settleOrder } from './ticketsRepository';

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

/** Resolves to the order as it ends. A `resumed` attempt may already have been paid for, so that is asked first. */
export async function buyTickets(event, { quantity, requestId, resumed }, confirm) {
  let order = await createOrder({ eventId: event.id, quantity, requestId, expectedPriceCents: event.priceCents });
  if (order.status === 'pending' && resumed) order = await settleOrder(order.id);
  return order.status === 'pending' ? pay(order, event.title, confirm) : order;
}
