import { randomUUID } from 'node:crypto';
import { createRecorder } from './recorder.js';

const MAX_MESSAGES = 100;
const MAX_MESSAGE_BYTES = 4096;

/** A token plays the error that it starts with: `ExponentPushToken[DeviceNotRegistered…]`. */
function errorOf(message) {
  if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES) return 'MessageTooBig';
  return /\[(DeviceNotRegistered|MessageRateExceeded)/.exec(message.to)?.[1];
}

function ticketFor(message) {
  const error = errorOf(message);
  if (!error) return { status: 'ok', id: randomUUID() };
  return { status: 'error', message: `"${message.to}" was refused`, details: { error } };
}

/** Stands in for Expo's push service, with its limits and its errors inside a 200. */
export function pushFake() {
  const { accept, controls } = createRecorder();

  return controls.post('/send', async (context) => {
    const messages = await context.req.json();
    if (messages.length > MAX_MESSAGES) return context.json({ errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }, 400);
    const requestId = randomUUID();
    await accept(...messages.filter((message) => !errorOf(message)).map((message) => ({ ...message, requestId })));
    return context.json({ data: messages.map(ticketFor) });
  });
}
