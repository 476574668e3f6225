import { randomUUID } from 'node:crypto';
import { testInstance } from '../../dev/local/instances.js';
import { sql } from './backend.js';

async function ask(path, method = 'GET') {
  const reply = await fetch(`http://127.0.0.1:${testInstance.fakesPort}/${path}`, { method });
  return reply.json();
}

/** What the `push`, `mail` or `wallet` fake accepted with these fields, oldest first. Call `drainJobs` first. */
export const recordsOf = (fake, fields) => ask(`${fake}/records?${new URLSearchParams(fields)}`);

export const mailsTo = ({ email }) => recordsOf('mail', { to: email });
export const pushesTo = (token) => recordsOf('push', { to: token });

/** How many calls a hanging fake is keeping waiting. */
export const hangingCalls = (fake) => ask(`${fake}/hanging`);

/** Runs `steps` while a fake plays a mode of dev/fakes/recorder.js: `fail`, `hang` or `lose_reply`. */
export async function whileFaulty(fake, mode, steps) {
  await ask(`${fake}/mode/${mode}`, 'PUT');
  try {
    return await steps();
  } finally {
    await ask(`${fake}/mode/work`, 'PUT');
  }
}

/** With `error`, a token that the push fake refuses with it. */
export const newPushToken = (error = '') => `ExponentPushToken[${error}${randomUUID()}]`;

/** Gives someone a phone that receives pushes, and returns its token. */
export async function givePhone(person, token = newPushToken()) {
  await sql`insert into private.push_devices (token, user_id) values (${token}, ${person.id})`;
  return token;
}

/** Someone's inbox, oldest first. */
export const noticesOf = async (person) => [
  ...(await sql`select kind, data from notifications where user_id = ${person.id} order by id`),
];

/** Raises a notice about an event as a transaction would, with `data` on top of what it says of the event. */
export const notify = (person, kind, event, data = {}) => sql`
  select private.notify(${person.id}, ${kind}, private.event_notice(events) || ${sql.json(data)})
  from events where id = ${event.id}`;
