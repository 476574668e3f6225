import { randomUUID } from 'node:crypto';
import { testInstance } from '../../dev/local/instances.js';
import { startSupabase, stopSupabase } from '../../dev/local/stack.js';
import { expectBalancedBooks } from '../helpers/audit.js';
import { service, sql } from '../helpers/backend.js';
import { CROWD, CROWD_PATIENCE_MS, giveCrowd, giveCrowdPhones } from '../helpers/crowd.js';
import { recordsOf, whileFaulty } from '../helpers/delivery.js';
import { createEvent } from '../helpers/events.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { endLeases, runJobs } from '../helpers/jobs.js';
import { buy, endEvent, payoutsOf, tellProvider } from '../helpers/payments.js';
import { createGuest, createOrganiser } from '../helpers/people.js';

const SCANS_PER_SPELL = 10;
const SPELLS = ['fail', 'lose_reply', 'hang'];
jest.setTimeout(3 * CROWD_PATIENCE_MS);

afterEach(() => tellProvider('behave'));

/** Repeats each action, whatever comes of it, for as long as `steps` take. */
async function amid(actions, steps) {
  let isOver = false;
  const loops = actions.map((act) =>
    waitUntil(
      () =>
        act().then(
          () => isOver,
          () => isOver,
        ),
      Infinity,
    ),
  );
  await steps().finally(() => (isOver = true));
  await Promise.all(loops);
}

async function spoilPayments() {
  for (const operation of ['create_intent', 'read_intent', 'cancel_intent', 'create_refund', 'create_payout']) {
    for (const mode of ['lose_reply', 'work', 'fail', 'repeat', 'work', 'hang_after']) {
      await tellProvider('fault', { operation, mode, times: 2 });
    }
  }
  await tellProvider('webhooks', { mode: 'duplicate' });
}

test('sales, scans, a cancellation and a payout survive failing providers, two workers and a restart', async () => {
  const [organiser, ...buyers] = await Promise.all([
    createOrganiser(),
    ...Array.from({ length: 6 }, () => createGuest()),
  ]);
  const paidEvent = () => createEvent({ organiser, title: randomUUID(), price_cents: 1500, capacity: 5000 });
  const [onSale, atTheDoor, cancelled, past] = await Promise.all(Array.from({ length: 4 }, paidEvent));
  const queue = await giveCrowd(atTheDoor, (SPELLS.length + 2) * SCANS_PER_SPELL);
  await giveCrowd(cancelled, CROWD);
  await giveCrowdPhones(cancelled);
  await giveCrowd(past, 1);
  await endEvent(past, 49);

  // Each ticket is shown to two phones, which send their scan again until it is answered.
  const verdicts = [];
  const scan = (input) => waitUntil(() => organiser.invoke('door/scan', input).catch(() => null), CROWD_PATIENCE_MS);
  async function letSomeIn() {
    for (const { code } of queue.splice(0, SCANS_PER_SPELL)) {
      const replies = await Promise.all([1, 2].map(() => scan({ eventId: atTheDoor.id, code, scanId: randomUUID() })));
      verdicts.push(String(replies.map(({ result }) => result).sort()));
    }
  }

  const work = () => service.invoke('jobs/run');
  await spoilPayments();
  await amid([work, work, ...buyers.map((buyer) => () => buy(buyer, onSale))], async () => {
    let cancellation;
    for (const mode of SPELLS) {
      await whileFaulty('push', mode, () =>
        whileFaulty('mail', mode, async () => {
          cancellation ??= await organiser.invoke('orders/cancel-event', { eventId: cancelled.id });
          await sql`update private.outbox set run_at = now() where kind in ('push', 'mail') and attempts > 0`;
          await letSomeIn();
        }),
      );
    }
    await Promise.all([letSomeIn(), stopSupabase(testInstance).then(() => startSupabase(testInstance))]);
    await letSomeIn();
  });

  await tellProvider('behave');
  await tellProvider('lapse-keys');
  await sql`update orders set created_at = created_at - interval '16 minutes' where event_id = ${onSale.id} and status = 'pending'`;
  await endLeases();
  await waitUntil(async () => {
    await runJobs({ retry: true, patienceMs: CROWD_PATIENCE_MS });
    return (
      (await sql`select from private.unpaid_transfers where event_id in ${sql([onSale.id, cancelled.id, past.id])}`)
        .length === 0
    );
  }, CROWD_PATIENCE_MS);

  expect(new Set(verdicts)).toEqual(new Set(['already_used,valid']));
  expect(await expectBalancedBooks(onSale)).toBeGreaterThan(0);
  expect(await expectBalancedBooks(cancelled)).toBe(0);
  expect(await payoutsOf(past)).toEqual([1380]);
  const title = `Événement annulé\u00a0: ${cancelled.title}`;
  for (const told of [await recordsOf('push', { title }), await recordsOf('mail', { subject: title })]) {
    expect(new Set(told.map(({ to }) => to)).size).toBe(CROWD);
  }
});
