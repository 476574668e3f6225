import { removeFiles } from './files.js';
import { closePayment, expireOrders, queueDuePayouts, sendPayout, sendRefund } from './money.js';
import { housekeepingChores } from './housekeeping.js';
import { deliverMails, deliverPushes } from './notices.js';

/** By outbox kind: `async (payload) => {}`. Throw to be retried. A row may run twice, so a repeat must be harmless. */
export const workers = {
  close_payment: closePayment,
  refund: sendRefund,
  payout: sendPayout,
  remove_files: removeFiles,
};

/** For kinds with a lane of their own: `async (payloads) => errors`, with an error or nothing for each payload. */
export const batchWorkers = { push: deliverPushes, mail: deliverMails };

/** `async () => {}`, run in this order at every tick of the schedule. */
export const chores = [expireOrders, queueDuePayouts, ...housekeepingChores];
