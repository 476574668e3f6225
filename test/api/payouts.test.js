import { refusalOf, sql } from '../helpers/backend.js';
import { createEvent } from '../helpers/events.js';
import { runJobs } from '../helpers/jobs.js';
import {
  accountIdOf,
  buy,
  endEvent,
  healProvider,
  payoutsOf,
  payoutState,
  tellProvider,
  ticketsOf,
  toldOf,
} from '../helpers/payments.js';
import { createGuest, createOrganiser, createPerson } from '../helpers/people.js';

let organiser, event, tickets;

beforeEach(async () => {
  const guest = await createGuest();
  organiser = await createOrganiser();
  event = await createEvent({ organiser, price_cents: 1500 });
  tickets = await ticketsOf(guest, await buy(guest, event, 2));
});
afterEach(healProvider);

const refund = () => organiser.invoke('orders/refund-ticket', { ticketId: tickets[0].id });
const cancel = () => organiser.invoke('orders/cancel-event', { eventId: event.id });
const setStatus = (status) => sql`update events set status = ${status} where id = ${event.id}`;
const report = ({ id }) => sql`insert into reports (reporter_id, event_id, reason) values (${id}, ${event.id}, 'scam')`;

async function expectAfterJobs(state, sent) {
  await runJobs({ retry: true });
  expect(await payoutState(event)).toMatchObject({ state });
  expect(await payoutsOf(event)).toEqual(sent);
}

test('the net is paid once, 48 hours after the end, and the organiser is told', async () => {
  await endEvent(event, 47);
  await expectAfterJobs('due', []);

  await endEvent(event, 48);
  await Promise.all([runJobs(), runJobs()]);
  await expectAfterJobs('paid', [2760]);
  expect(await toldOf(organiser, 'payout')).toMatchObject([{ eventId: event.id, amountCents: 2760 }]);
});

test('a refund made after the end comes out of it', async () => {
  await endEvent(event, 49);
  await refund();
  await expectAfterJobs('paid', [1380]);
});

test('it is still paid after the organiser has deleted their account', async () => {
  await endEvent(event, 49);
  await organiser.invoke('account/delete');
  await expectAfterJobs('paid', [2760]);
});

test('a cancelled event pays nothing', async () => {
  await endEvent(event, 49);
  await cancel();
  await expectAfterJobs('none', []);
});

test('refunds and cancelling close as soon as it is queued', async () => {
  await tellProvider('fault', { operation: 'create_payout', mode: 'fail' });
  await endEvent(event, 49);
  await expectAfterJobs('queued', []);

  expect(await refusalOf(refund())).toBe('refunds_closed');
  expect(await refusalOf(cancel())).toBe('refunds_closed');
  expect(await toldOf(organiser, 'payout')).toEqual([]);
});

test('it is held while the event is suspended', async () => {
  await endEvent(event, 49);
  await setStatus('suspended');
  await expectAfterJobs('held', []);

  await setStatus('ended');
  await expectAfterJobs('paid', [2760]);
});

test('it is held by open reports from three different people, and not by three from one', async () => {
  const people = await Promise.all([createPerson(), createPerson(), createPerson()]);
  await Promise.all([people[0], people[0], people[0], people[1]].map(report));
  expect(await payoutState(event)).toMatchObject({ state: 'due' });

  await report(people[2]);
  await endEvent(event, 49);
  await expectAfterJobs('held', []);

  await sql`update reports set status = 'dismissed' where event_id = ${event.id}`;
  await expectAfterJobs('paid', [2760]);
});

test('a hold also stops a payout that is waiting for a retry', async () => {
  await tellProvider('fault', {
    operation: 'create_payout',
    mode: 'fail',
    about: await accountIdOf(organiser),
    times: 1,
  });
  await endEvent(event, 49);
  await expectAfterJobs('queued', []);

  await sql`update profiles set suspended_at = now() where id = ${organiser.id}`;
  await expectAfterJobs('held', []);
  await sql`update profiles set suspended_at = null where id = ${organiser.id}`;
  await expectAfterJobs('paid', [2760]);
});

test('a restricted account is paid once the provider lifts the restriction', async () => {
  const account = { type: 'account', id: await accountIdOf(organiser) };
  await tellProvider('change', { ...account, changes: { status: 'restricted' } });
  await endEvent(event, 49);
  await expectAfterJobs('queued', []);

  await tellProvider('change', { ...account, changes: { status: 'active' } });
  await expectAfterJobs('paid', [2760]);
});
