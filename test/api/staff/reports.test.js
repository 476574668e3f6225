import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { createEvent } from '../../helpers/events.js';
import { toldOf } from '../../helpers/payments.js';
import { createGuest, createPerson, createStaff } from '../../helpers/people.js';
import { arrangeReports, report } from '../../helpers/safety.js';
import { decideEvent, outcomesOf, readQueue, statusOf, uniqueWord } from '../../helpers/staff.js';

let nora, colleague;
beforeAll(async () => {
  [nora, colleague] = await Promise.all([createStaff(), createStaff()]);
});

const talliesOf = async (event) => (await nora.rpc('staff_event', { event_id: event.id })).reports;
const decide = (staff, event, outcome, readUpTo) =>
  staff.invoke('staff/decide-reports', { eventId: event.id, outcome, readUpTo });

test('one person’s third open report flags the event, which hides nothing and clears with the decision', async () => {
  const [guest, event] = await Promise.all([createGuest(), createEvent({ title: uniqueWord() })]);
  await report(guest, event);
  await report(guest, event);
  expect((await talliesOf(event)).open).toMatchObject({ count: 2, flagged: false });
  await report(guest, event);
  expect((await talliesOf(event)).open).toMatchObject({ count: 3, reporters: 1, flagged: true });
  expect((await visitor.rpc('search_events', { filters: { text: event.title } })).events).toHaveLength(1);

  await decide(nora, event, 'dismissed');
  expect(await talliesOf(event)).toEqual({ dismissed: expect.objectContaining({ count: 3, flagged: false }) });
  expect(await toldOf(guest, 'report_decided')).toMatchObject([{ outcome: 'dismissed', title: event.title }]);
});

test('three people reporting at once flag the event', async () => {
  const [event, ...guests] = await Promise.all([createEvent(), createGuest(), createGuest(), createGuest()]);
  await Promise.all(guests.map((guest) => report(guest, event)));
  expect((await talliesOf(event)).open).toMatchObject({ count: 3, reporters: 3, flagged: true });
});

test('the queue ranks by distinct reporters, then by the flag', async () => {
  const search = uniqueWord();
  const [ana, bob] = await Promise.all([createPerson(), createPerson()]);
  for (const reporters of [[ana, bob], [ana, ana, ana], [bob]]) {
    await arrangeReports(await createEvent({ title: search }), reporters);
  }
  expect(await readQueue(nora, 'staff_reports', { search })).toMatchObject([
    { reporters: 2, reports: 2, flagged: false },
    { reporters: 1, reports: 3, flagged: true },
    { reporters: 1, reports: 1, flagged: false },
  ]);
});

test('a report filed after the reading stays open', async () => {
  const [event, early, late] = await Promise.all([createEvent(), createGuest(), createGuest()]);
  await report(early, event);
  const { lastAt } = (await talliesOf(event)).open;
  await report(late, event, { reason: 'unsafe', note: 'No way out' });

  await decide(nora, event, 'dismissed', lastAt);
  expect(await readQueue(nora, 'staff_event_reports', { event_id: event.id })).toMatchObject([
    { person: { id: late.id }, reason: 'unsafe', note: 'No way out' },
  ]);
  expect(await toldOf(late, 'report_decided')).toEqual([]);
});

test('one staff member dismissing while another suspends gives one outcome', async () => {
  for (let round = 0; round < 5; round++) {
    const [event, reporter] = await Promise.all([createEvent(), createPerson()]);
    await arrangeReports(event, [reporter]);
    const { lastAt } = (await talliesOf(event)).open;

    const outcomes = await outcomesOf([
      decide(nora, event, 'dismissed', lastAt),
      decideEvent(colleague, 'suspend', event, { reportsReadUpTo: lastAt }),
    ]);
    expect(outcomes).toEqual(['already_decided', 'done']);
    const outcome = (await statusOf(event)) === 'suspended' ? 'actioned' : 'dismissed';
    expect(await toldOf(reporter, 'report_decided')).toMatchObject([{ outcome }]);
  }
});

test('a staff member’s own report is left to a colleague', async () => {
  const event = await createEvent();
  await arrangeReports(event, [nora, await createPerson()]);
  await decide(nora, event, 'actioned');
  expect(await sql`select reporter_id from reports where event_id = ${event.id} and status = 'open'`).toMatchObject([
    { reporter_id: nora.id },
  ]);
  expect(await refusalOf(decide(nora, event, 'actioned'))).toBe('own_case');
  await decide(colleague, event, 'actioned');
  expect(await talliesOf(event)).toEqual({ actioned: expect.objectContaining({ count: 2 }) });
});
