import { transact } from '../_shared/database.js';
import { mailIsOpen, sendMails } from '../_shared/providers/mail.js';
import { pushIsOpen, sendPushes } from '../_shared/providers/push.js';
import { describeNotice } from '../_shared/rules/notices/describeNotice.js';
import { PUSH_CHANNEL } from '../_shared/rules/notices/pushChannel.js';
import { composeMail } from './composeMail.js';

/** A batch worker that looks its recipients up, and hands `send` those to whom there is still something to say. */
const courier =
  ({ isOpen, send, freshFor }) =>
  async (payloads) => {
    if (!isOpen()) return [];
    const loaded = await transact('load_deliveries', { payloads, fresh_for: freshFor });
    const deliveries = loaded.filter(Boolean);
    const outcomes = deliveries.length > 0 ? await send(deliveries) : [];
    return loaded.map((delivery) => delivery && outcomes[deliveries.indexOf(delivery)].error);
  };

function composePush({ kind, data, to, language, homeZone }) {
  // A reason is free text, which could put an address on a lock screen.
  const { title, body, path } = describeNotice({ kind, data: { ...data, reason: null } }, language, homeZone);
  return { to, title, body, data: { path }, channelId: PUSH_CHANNEL };
}

async function push(deliveries) {
  const outcomes = await sendPushes(deliveries.map(composePush));
  const tokens = deliveries.filter((_, index) => outcomes[index].deviceIsGone).map(({ to }) => to);
  // The pushes have gone, so failing here must not send them again. A token that stays is dropped next time.
  if (tokens.length > 0) await transact('drop_push_tokens', { tokens }).catch(console.error);
  return outcomes;
}

const mail = (deliveries) => sendMails(deliveries.map(composeMail));

export const deliverPushes = courier({ isOpen: pushIsOpen, send: push, freshFor: '1 day' });

export const deliverMails = courier({ isOpen: mailIsOpen, send: mail, freshFor: '5 days' });
