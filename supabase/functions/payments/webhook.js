import { createHmac } from 'node:crypto';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';
import { provider } from '../_shared/payments/provider.js';
import { recordPayment } from '../_shared/payments/recordPayment.js';
import { Refusal } from '../_shared/refusal.js';
import { readInput } from '../_shared/serve.js';
import { refreshAccount } from './accounts.js';

const secret = Deno.env.get('PAYMENTS_WEBHOOK_SECRET');
const announcement = z.object({ type: z.string().max(255), id: z.string().regex(/^[!-~]{1,255}$/) });

async function isSigned(request) {
  if (!secret) return false;
  const body = await request.text();
  const expected = createHmac('sha256', secret).update(body).digest('hex');
  return timingSafeEqual(request.header('payments-signature') ?? '', expected);
}

/** A webhook only says what to read again, so one that is repeated, replayed or out of order does no harm. */
export async function receiveWebhook({ request }) {
  if (!(await isSigned(request))) throw new Refusal('invalid_signature', 401);
  const { type, id } = await readInput(request, announcement);
  try {
    if (type === 'intent') await recordPayment(await provider.readPayment(id));
    if (type === 'account') await refreshAccount(id);
  } catch (error) {
    throw error.gatewayStatus === 404 ? new Refusal('invalid_input', 404) : error;
  }
}
