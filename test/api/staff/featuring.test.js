import { refusalOf, visitor } from '../../helpers/backend.js';
import { createEvent, inHours } from '../../helpers/events.js';
import { toldOf } from '../../helpers/payments.js';
import { createStaff } from '../../helpers/people.js';
import { decideEvent, outcomesOf, readQueue, uniqueWord } from '../../helpers/staff.js';

let nora;
beforeAll(async () => {
  nora = await createStaff();
});

const feature = (event, featured = true) => nora.invoke('staff/feature', { eventId: event.id, featured });
const listed = (list, event) => readQueue(nora, 'staff_events', { list, search: event.title });
const isTeamPick = async ({ title }) =>
  (await visitor.rpc('search_events', { filters: { text: title, featured: true } })).events.length === 1;

test('featuring makes an event a team pick, once, until it is undone', async () => {
  const event = await createEvent({ title: uniqueWord() });
  expect(await listed('candidates', event)).toHaveLength(1);

  expect(await outcomesOf([feature(event), feature(event)])).toEqual(['already_decided', 'done']);
  expect(await isTeamPick(event)).toBe(true);
  expect(await listed('featured', event)).toHaveLength(1);
  expect(await listed('candidates', event)).toHaveLength(0);

  await feature(event, false);
  expect(await isTeamPick(event)).toBe(false);
  expect(await toldOf({ id: event.organiser_id }, 'own_event_featured')).toHaveLength(1);
});

test.each([
  [{ visibility: 'private' }, 'cannot_feature'],
  [{ status: 'cancelled' }, 'cannot_feature'],
  [{ status: 'suspended' }, 'cannot_feature'],
  [{ start_at: inHours(-1) }, 'cannot_feature'],
  [{ status: 'draft' }, 'event_not_found'],
])('an event with %j is no candidate, and is refused as %s', async (columns, code) => {
  const event = await createEvent({ title: uniqueWord(), ...columns });
  expect(await listed('candidates', event)).toEqual([]);
  expect(await refusalOf(feature(event))).toBe(code);
});

test('a suspension ends the featuring for good', async () => {
  const event = await createEvent({ title: uniqueWord(), featured: true });
  await decideEvent(nora, 'suspend', event);
  await decideEvent(nora, 'restore', event);
  expect(await isTeamPick(event)).toBe(false);
});
