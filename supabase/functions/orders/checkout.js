import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { paymentsOpen } from '../_shared/payments/gateway.js';
import { provider } from '../_shared/payments/provider.js';
import { recordPayment } from '../_shared/payments/recordPayment.js';
import { BACK_FROM_PAYMENT } from '../_shared/rules/appLinks.js';
import { wakeJobs } from '../_shared/wakeJobs.js';

const newOrder = z.object({
  eventId: z.guid(),
  quantity: z.int().min(1).max(10),
  requestId: z.guid(),
  expectedPriceCents: z.int32().min(0).optional(),
});
const ownOrder = z.object({ orderId: z.guid() });

// Cancelling before the seats go means that a payment made at the last moment still gets its tickets.
async function abandonPayment(paymentId) {
  const payment = await provider.readPayment(paymentId);
  const latest = payment.status === 'open' ? await provider.cancelPayment(paymentId) : payment;
  return recordPayment(latest, { abandoning: true });
}

async function create({ userId, input }) {
  const { order, earlierPaymentId } = await transact('create_order', {
    actor: userId,
    event_id: input.eventId,
    quantity: input.quantity,
    request_id: input.requestId,
    expected_price_cents: input.expectedPriceCents,
    payments_open: paymentsOpen,
  });
  if (order?.status === 'paid') wakeJobs();
  if (order) return { order };

  // Someone who starts again because their payment seemed to fail must not pay twice.
  const earlier = await abandonPayment(earlierPaymentId);
  return earlier.status === 'paid' ? { order: earlier } : create({ userId, input });
}

async function openPayment(userId, { orderId, returnTo }) {
  const order = { actor: userId, order_id: orderId };
  const terms = await transact('payment_terms', order);
  if (terms.paymentId) return provider.readPayment(terms.paymentId);

  const returnUrl = returnTo === 'app' ? BACK_FROM_PAYMENT : `${Deno.env.get('WEB_URL')}/tickets/${orderId}`;
  const payment = await provider.createPayment(orderId, { ...terms, returnUrl });
  const attachedId = await transact('attach_payment', { ...order, payment_id: payment.id });
  return attachedId === payment.id ? payment : provider.readPayment(attachedId);
}

async function pay({ userId, input }) {
  const { clientSecret, pageUrl } = await openPayment(userId, input);
  return { clientSecret, pageUrl };
}

const review = ({ userId, input }, { abandoning }) =>
  transact('review_order', { actor: userId, order_id: input.orderId, abandoning });

async function settle(call) {
  const { order, paymentId } = await review(call, { abandoning: false });
  return { order: order ?? (await recordPayment(await provider.readPayment(paymentId))) };
}

async function abandon(call) {
  const { order, paymentId } = await review(call, { abandoning: true });
  return { order: order ?? (await abandonPayment(paymentId)) };
}

// None sets `writesOutbox`: most calls queue nothing, and in a rush they would wake the jobs function for nothing.
export const checkoutRoutes = {
  create: { input: newOrder, run: create },
  pay: { input: ownOrder.extend({ returnTo: z.enum(['app', 'web']).optional() }), run: pay },
  settle: { input: ownOrder, run: settle },
  abandon: { input: ownOrder, run: abandon },
};
