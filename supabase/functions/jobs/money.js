import { transact } from '../_shared/database.js';
import { provider } from '../_shared/payments/provider.js';
import { recordPayment } from '../_shared/payments/recordPayment.js';

// Retried until the payment can no longer move, so a late charge is refunded even if its webhook never comes.
export async function closePayment({ paymentId }) {
  const payment = await provider.cancelPayment(paymentId);
  await recordPayment(payment);
  if (!['cancelled', 'succeeded'].includes(payment.status)) throw new Error(`The payment is still ${payment.status}`);
}

// Idempotency keys lapse, so a repeat first asks what the provider has. The key changes only after a failure
// that the provider confirms, as it would otherwise replay that failure.
async function sendOnce(kind, reference, { destination, amountCents, isRepeat }) {
  const earlier = isRepeat ? await provider.findTransfers(kind, reference) : [];
  const idempotencyKey = `${reference}:${earlier.length}`;
  const transfer =
    earlier.find(({ status }) => status !== 'failed') ??
    (await provider.sendTransfer(kind, { reference, destination, amountCents, idempotencyKey }));
  if (transfer.status === 'failed') throw new Error(transfer.failure ?? 'Refused by the provider');
  return transfer;
}

async function deliverTransfer(kind, id) {
  const row = { transfer_kind: kind, transfer_id: id };
  const owed = await transact('begin_transfer', row);
  if (!owed) return;

  const { status } = await sendOnce(kind, id, owed).catch(async (error) => {
    await transact('record_transfer', { ...row, error: error.message });
    throw error;
  });
  await transact('record_transfer', { ...row, paid: status === 'succeeded' });
  if (status === 'pending') throw new Error(`The ${kind} is still pending`);
}

export const sendRefund = ({ id }) => deliverTransfer('refund', id);
export const sendPayout = ({ id }) => deliverTransfer('payout', id);

export const expireOrders = () => transact('expire_orders');
export const queueDuePayouts = () => transact('queue_due_payouts');
