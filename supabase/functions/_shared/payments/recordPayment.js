import { transact } from '../database.js';
import { wakeJobs } from '../wakeJobs.js';

/** Applies a payment, as just read from the provider, to its order, and returns that order. */
export async function recordPayment(payment, { abandoning = false } = {}) {
  const outcome = await transact('record_payment', {
    payment_id: payment.id,
    payment_status: payment.status,
    charged_cents: payment.amountCents,
    charged_at: payment.paidAt,
    abandoning,
  });
  if (outcome?.queuedWork) wakeJobs();
  return outcome?.order;
}
