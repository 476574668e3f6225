import { createHmac } from 'node:crypto';
import { FAKE_KEYS } from '../keys.js';

/** Posts one webhook, signed with `secret`, to a local Supabase. */
export function postWebhook(backend, announcement, secret = FAKE_KEYS.webhook) {
  const body = JSON.stringify(announcement);
  return fetch(`${backend.url}/functions/v1/payments/webhook`, {
    method: 'POST',
    headers: { 'Payments-Signature': createHmac('sha256', secret).update(body).digest('hex') },
    body,
  });
}

/** Announces changes. The mode is 'send', 'duplicate', 'drop', or 'hold' until released, newest first. */
export function createWebhooks(backend) {
  const held = [];
  // One that finds Supabase stopped is simply lost, which Lampion must survive anyway.
  const send = (announcement) => postWebhook(backend, announcement).then((reply) => reply.text(), String);
  const modes = {
    send,
    duplicate: (announcement) => [announcement, announcement].forEach(send),
    drop: () => {},
    hold: (announcement) => held.push(announcement),
  };
  let mode = 'send';

  return {
    announce(announcement) {
      if (['intent', 'account'].includes(announcement.type)) modes[mode](announcement);
    },
    setMode(next) {
      mode = next;
      held.length = 0;
    },
    async release() {
      while (held.length > 0) await send(held.pop());
    },
  };
}
