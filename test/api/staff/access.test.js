import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { createEvent } from '../../helpers/events.js';
import { createGuest, createOrganiser, createPerson, createStaff } from '../../helpers/people.js';
import { arrangeReports, submitIdentity } from '../../helpers/safety.js';
import { readQueue, REASON as reason, uniqueWord } from '../../helpers/staff.js';

/** Each decision, with an input that would be accepted from a colleague of this person. */
async function decisionsAbout(person) {
  const title = uniqueWord();
  const event = await createEvent({ organiser: person, title });
  const suspended = await createEvent({ organiser: person, status: 'suspended' });
  await arrangeReports(event, [await createPerson()]);
  const verification = await submitIdentity(person);
  return {
    title,
    event,
    verification,
    inputs: Object.entries({
      feature: { eventId: event.id, featured: true },
      'decide-reports': { eventId: event.id, outcome: 'dismissed' },
      'decide-verification': { verificationId: verification.id, outcome: 'verified' },
      'correct-birth-date': { userId: person.id, birthDate: '1980-01-01' },
      'suspend-event': { eventId: event.id, reason },
      'restore-event': { eventId: event.id, reason },
      'cancel-event': { eventId: suspended.id, reason },
      'suspend-user': { userId: person.id, reason },
    }),
  };
}

test('every decision and every queue is refused to those who are not staff in good standing', async () => {
  const [subject, deletedStaff, staff] = await Promise.all([createOrganiser(), createStaff(), createStaff()]);
  await sql`update profiles set deleted_at = now() where id = ${deletedStaff.id}`;
  const outsiders = [subject, deletedStaff, await createGuest(), await createStaff({ suspended_at: new Date() })];
  const { event, verification, inputs } = await decisionsAbout(subject);
  const writes = [
    ...inputs,
    ['restore-user', { userId: subject.id, reason }],
    ['retry-transfer', { transferId: randomUUID() }],
  ];
  const reads = [
    ...['counts', 'reports', 'events', 'verifications', 'people', 'transfers', 'log'].map((name) => [name]),
    ['event', { event_id: event.id }],
    ['event_reports', { event_id: event.id }],
    ['person', { user_id: subject.id }],
    ['verification', { verification_id: verification.id }],
    ['transfer', { transfer_id: randomUUID() }],
  ];

  for (const person of [visitor, ...outsiders]) {
    const refusal = person === visitor ? { status: 401 } : { status: 403, code: 'forbidden' };
    for (const [route, input] of writes) {
      await expect(person.invoke(`staff/${route}`, { ...input, actor: staff.id })).rejects.toMatchObject(refusal);
    }
    for (const [name, args] of reads) await expect(person.rpc(`staff_${name}`, args)).rejects.toMatchObject(refusal);
  }

  const decisions = async () => (await staff.rpc('staff_person', { user_id: subject.id })).decisions;
  expect(await decisions()).toEqual([]);
  for (const [route, input] of inputs) await staff.invoke(`staff/${route}`, input);
  // The one more is the event that is suspended with its organiser.
  expect((await decisions()).map(({ author }) => author.id)).toEqual(Array(inputs.length + 1).fill(staff.id));
});

test('staff neither see nor decide their own cases', async () => {
  const name = uniqueWord();
  const staff = await createStaff({ display_name: name });
  const { title, event, inputs } = await decisionsAbout(staff);

  for (const [route, input] of inputs) {
    expect([route, await refusalOf(staff.invoke(`staff/${route}`, input))]).toEqual([route, 'own_case']);
  }
  expect(await readQueue(staff, 'staff_reports', { search: title })).toEqual([]);
  expect(await readQueue(staff, 'staff_verifications', { search: name })).toEqual([]);
  expect((await staff.rpc('staff_event', { event_id: event.id })).reports).toEqual({});
  expect(await refusalOf(staff.rpc('staff_event_reports', { event_id: event.id }))).toBe('own_case');
});
