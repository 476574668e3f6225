import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;
const MESSAGES_PER_SECOND = 600;

export const pushIsOpen = () => Boolean(Deno.env.get('PUSH_URL'));

async function post(messages) {
  const key = Deno.env.get('PUSH_KEY');
  const reply = await fetch(Deno.env.get('PUSH_URL'), {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify(messages.map((message) => ({ ...message, sound: 'default', priority: 'high' }))),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`The push service answered ${reply.status}`);
  const tickets = JSON.parse(text).data;
  if (tickets?.length !== messages.length) throw new Error('The push service did not answer for each message');
  return tickets;
}

// The service's own wording quotes the token, so only its code is kept.
function outcomeOf({ status, details }) {
  if (status === 'ok') return {};
  if (details?.error === 'DeviceNotRegistered') return { deviceIsGone: true };
  return { error: new Error(`The push service refused a message: ${details?.error ?? 'no reason given'}`) };
}

/**
 * Sends up to 100 `{ to, title, body, data, channelId }` in Expo's format, and resolves to an outcome for each:
 * `{}`, `{ deviceIsGone }` or `{ error }`.
 */
export async function sendPushes(messages) {
  // Batches go one at a time, so making each last its share of a second keeps the project within the rate.
  const [tickets] = await Promise.all([post(messages), sleep((1000 * messages.length) / MESSAGES_PER_SECOND)]);
  return tickets.map(outcomeOf);
}
