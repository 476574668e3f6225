import { HTTPException } from 'hono/http-exception';

const SECRET_SUFFIX = '_secret';

const charge = () => ({ status: 'succeeded', paidAt: new Date().toISOString() });

/** What each way of trying a card does to a payment. The two timeouts differ only in what the bank did. */
const OUTCOMES = {
  success: charge,
  decline: () => ({ status: 'declined' }),
  processing: () => ({ status: 'processing' }),
  timeout: () => ({}),
  timeout_charged: charge,
};

export const clientSecretOf = (intent) => intent.id + SECRET_SUFFIX;

export const intentIdOf = (clientSecret) => String(clientSecret).slice(0, -SECRET_SUFFIX.length);

/** As with a real provider, a declined payment may be tried again until it is cancelled. */
export const isPayable = ({ status }) => status === 'open' || status === 'declined';

/** On a payment that is `processing`, the outcome is the bank's late answer. */
export function tryCard(books, intentId, outcome) {
  if (!Object.hasOwn(OUTCOMES, outcome)) throw new HTTPException(400, { message: 'No such outcome' });
  const intent = books.find('intent', intentId);
  const isUndecided = isPayable(intent) || intent.status === 'processing';
  return isUndecided ? books.change('intent', intentId, OUTCOMES[outcome]()) : intent;
}
