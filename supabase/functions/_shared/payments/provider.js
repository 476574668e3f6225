import { z } from 'zod';
import { askGateway } from './gateway.js';

const CURRENCY = 'EUR';
const COUNTRY = 'FR';

const payment = z.object({
  id: z.string(),
  status: z.enum(['open', 'processing', 'declined', 'succeeded', 'cancelled']),
  amountCents: z.int().positive(),
  currency: z.literal(CURRENCY),
  paidAt: z.iso.datetime({ offset: true }).nullable(),
  clientSecret: z.string(),
  pageUrl: z.url(),
});
const transfer = z.object({ status: z.enum(['pending', 'succeeded', 'failed']), failure: z.string().nullish() });
const transfers = z.array(transfer);
const account = z.object({ id: z.string(), status: z.enum(['pending', 'active', 'restricted']) });
const link = z.object({ url: z.url() });

const encode = encodeURIComponent;

/** All that Lampion asks of a payment provider. docs/providers.md gives the HTTP contract. */
export const provider = {
  createPayment: (orderId, { amountCents, description, language, returnUrl }) =>
    askGateway('/intents', {
      body: { reference: orderId, amountCents, currency: CURRENCY, description, language, returnUrl },
      idempotencyKey: orderId,
      reply: payment,
    }),

  readPayment: (id) => askGateway(`/intents/${encode(id)}`, { reply: payment }),

  /** Resolves to the payment as it then stands, which is unchanged if it was too late to cancel. */
  cancelPayment: (id) => askGateway(`/intents/${encode(id)}/cancel`, { body: {}, reply: payment }),

  /** `kind` is 'refund', with a payment as its destination, or 'payout', with an account. */
  sendTransfer: (kind, { reference, destination, amountCents, idempotencyKey }) =>
    askGateway(`/${kind}s`, {
      body: { reference, destination, amountCents, currency: CURRENCY },
      idempotencyKey,
      reply: transfer,
    }),

  findTransfers: (kind, reference) => askGateway(`/${kind}s?reference=${encode(reference)}`, { reply: transfers }),

  openAccount: (userId, { legalName, email }) =>
    askGateway('/accounts', {
      body: { reference: userId, legalName, email, country: COUNTRY },
      idempotencyKey: userId,
      reply: account,
    }),

  readAccount: (id) => askGateway(`/accounts/${encode(id)}`, { reply: account }),

  createOnboardingLink: (accountId, { returnUrl, language }) =>
    askGateway(`/accounts/${encode(accountId)}/links`, { body: { returnUrl, language }, reply: link }),
};
