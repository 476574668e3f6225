import { Refusal } from '../refusal.js';

const PATIENCE_MS = 6000;

const address = Deno.env.get('PAYMENTS_URL');
const key = Deno.env.get('PAYMENTS_KEY');

export const paymentsOpen = Boolean(address && key);

/** The caller is told only to try again. The message, with the cause, is for the log and the staff console. */
class GatewayFailure extends Refusal {
  constructor(message, gatewayStatus) {
    super('payments_unavailable', 503);
    this.message = message;
    this.gatewayStatus = gatewayStatus;
  }
}

/** One request to the provider's gateway: a POST if it has a body. `reply` is the zod schema of the answer. */
export async function askGateway(path, { body, idempotencyKey, reply }) {
  if (!paymentsOpen) throw new Refusal('payments_closed', 409);
  let response;
  try {
    response = await fetch(`${address}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${key}`,
        'Content-Type': 'application/json',
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (!response.ok) throw new Error(`${response.status} ${(await response.text()).slice(0, 200)}`);
    return reply.parse(await response.json());
  } catch (error) {
    console.error(`Payment gateway, ${path}: ${error.message}`);
    throw new GatewayFailure(error.message, response?.status);
  }
}
