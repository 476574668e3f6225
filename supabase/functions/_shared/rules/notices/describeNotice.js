import { formatMoney } from '../money.js';
import { clockOf, formatDay, zoneName } from '../wallTime.js';
import { en } from './en.js';
import { fr } from './fr.js';

// Each language gives a kind as [title, ...sentences], and may leave a sentence empty.
const WORDING = { en, fr };

const MAINLAND_ZONE = 'Europe/Paris';

export const INBOX_PATH = '/inbox';

const toEvent = ({ eventId }) => `/e/${eventId}`;
const toOrder = ({ orderId }) => (orderId ? `/tickets/${orderId}` : '/tickets');

const PATHS = {
  purchase: toOrder,
  event_changed: toOrder,
  reminder: toOrder,
  event_cancelled: toEvent,
  refund: () => '/tickets',
  late_payment_refund: toEvent,
  event_suspended: toEvent,
  event_restored: toEvent,
  sale: () => '/hosting',
  payout: () => '/hosting',
  own_event_featured: toEvent,
  own_event_suspended: () => '/hosting',
  own_event_restored: () => '/hosting',
  own_event_cancelled: () => '/hosting',
  account_suspended: () => '/support',
  id_verified: () => '/identity',
  id_rejected: () => '/identity',
  support_reply: ({ threadId }) => (threadId ? `/support/${threadId}` : '/support'),
};

function describeStart({ localStart, timeZone }, language, readerZone) {
  const day = formatDay(localStart, language, 'long');
  const when = WORDING[language].when(day[0].toUpperCase() + day.slice(1), clockOf(localStart));
  const goesWithoutSaying = timeZone === MAINLAND_ZONE && readerZone === MAINLAND_ZONE;
  return { day, when: goesWithoutSaying ? when : `${when} (${zoneName(timeZone, language)})` };
}

/**
 * A notification as the inbox, a push and a mail all show it: `{ title, body, path }`.
 * The event's time zone is named unless both it and the reader's are mainland France's.
 */
export function describeNotice({ kind, data }, language, readerZone = MAINLAND_ZONE) {
  const wording = WORDING[language];
  const facts = {
    event: data.title,
    city: data.city,
    quantity: data.quantity ?? 1,
    amount: data.amountCents ? formatMoney(data.amountCents, language) : null,
    outcome: data.outcome,
    ...(data.localStart && describeStart(data, language, readerZone)),
  };
  // An installed app can be older than the server, and meet a kind that it does not know.
  const [title, ...sentences] = wording.kinds[kind]?.(facts) ?? wording.unknownKind;
  const text = sentences.filter(Boolean).join(' ');
  return {
    title,
    body: data.reason ? `${text}\n${wording.reason(data.reason)}` : text,
    path: PATHS[kind]?.(data) ?? INBOX_PATH,
  };
}
