import { randomUUID } from 'node:crypto';
import { sql } from './backend.js';
import { createEvent, giveTickets } from './events.js';
import { createPerson } from './people.js';

export const REASON = 'The address does not exist.';

/** A word that no other test uses, to pick one's own rows out of a queue. */
export const uniqueWord = () => `w${randomUUID().slice(0, 8)}`;

/** `action` is suspend, restore or cancel. */
export const decideEvent = (staff, action, event, more) =>
  staff.invoke(`staff/${action}-event`, { eventId: event.id, reason: REASON, ...more });

/** `action` is suspend or restore. */
export const decideUser = (staff, action, person) =>
  staff.invoke(`staff/${action}-user`, { userId: person.id, reason: REASON });

/** "done" or the refusal's code for each of these simultaneous calls, sorted. */
export const outcomesOf = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'done').sort();

export const statusOf = async (event) => (await sql`select status from events where id = ${event.id}`)[0].status;

/** Every item of a queue, page after page. */
export async function readQueue(staff, name, args) {
  const items = [];
  let after = null;
  do {
    const page = await staff.rpc(name, { ...args, after });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}

/** A refund of 15 € that has failed four times, and whose next try is a day away. Returns its id. */
export async function arrangeFailingRefund() {
  const event = await createEvent({ price_cents: 1500 });
  const [{ order_id }] = await giveTickets(await createPerson(), event);
  return sql.begin(async (transaction) => {
    await transaction`select private.cancel_event(${event.id})`;
    const [{ id }] = await transaction`
      update refunds set attempts = 4, last_error = 'The card has been closed' where order_id = ${order_id} returning id`;
    await transaction`update private.outbox set run_at = now() + interval '1 day' where payload ->> 'id' = ${id}`;
    return id;
  });
}
