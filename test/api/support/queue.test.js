import { refusalOf, sql } from '../../helpers/backend.js';
import { createEvent } from '../../helpers/events.js';
import { createGuest, createStaff } from '../../helpers/people.js';
import { answerThread, writeToSupport } from '../../helpers/support.js';

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

const idsOf = ({ threads }) => threads.map((thread) => thread.id);
const queue = (args) => staff.rpc('support_queue', args);

async function everyPage(readPage) {
  const pages = [await readPage(null)];
  while (pages.at(-1).next) pages.push(await readPage(pages.at(-1).next));
  return pages.map(idsOf);
}

test('open threads wait oldest first, and move to another list once answered', async () => {
  const guest = await createGuest();
  const threads = [await writeToSupport(guest), await writeToSupport(guest), await writeToSupport(guest)];
  await answerThread(staff, threads[1]);

  const open = await queue({ search: guest.email });
  expect(idsOf(open)).toEqual([threads[0].id, threads[2].id]);
  expect(open.counts).toEqual({ open: 2, answered: 1, closed: 0 });
  expect(open.threads[0].author).toMatchObject({ name: 'Camille', email: guest.email });
  expect(idsOf(await queue({ status: 'answered', search: guest.email }))).toEqual([threads[1].id]);
});

test('search finds the author, the event and any message, however they are typed', async () => {
  const [guest, event] = await Promise.all([
    createGuest({ display_name: 'Éléonore Quasimodo' }),
    createEvent({ title: 'Œnologie pyrénéenne' }),
  ]);
  const thread = await writeToSupport(guest, { eventId: event.id, body: 'Mon xylophone est resté.' });
  await writeToSupport(guest, { threadId: thread.id, body: 'Et mon ukulélé.' });

  for (const search of [' QUASIMODO eleonore ', 'oenologie pyren', 'ukulele xylophone', 'quasimodo xylo']) {
    expect(idsOf(await queue({ search }))).toEqual([thread.id]);
  }
  for (const search of ['quasimodo trombone', 'xqzvw & !', '%', '\\', '🎉']) {
    expect(await queue({ search })).toEqual({ threads: [], next: null, counts: { open: 0, answered: 0, closed: 0 } });
  }
});

test.each(['open', 'closed'])('45 %s threads of the same instant are paged without loss or repeat', async (status) => {
  const guest = await createGuest();
  const made = await sql`
    insert into support_threads (user_id, status) select ${guest.id}, ${status} from generate_series(1, 45) returning id`;
  await sql`
    insert into support_messages (thread_id, sender_id, body)
    select id, user_id, 'Bonjour' from support_threads where user_id = ${guest.id}`;

  for (const pages of [
    await everyPage((after) => queue({ status, search: guest.email, after })),
    await everyPage((after) => guest.rpc('my_support_threads', { after })),
  ]) {
    expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
    expect(pages.flat().sort()).toEqual(made.map((thread) => thread.id).sort());
  }
});

test('a staff member’s own thread goes to their colleagues', async () => {
  const own = await writeToSupport(staff);
  expect(idsOf(await queue({ search: staff.email }))).toEqual([]);
  expect(idsOf(await (await createStaff()).rpc('support_queue', { search: staff.email }))).toEqual([own.id]);
});

test('guests and suspended staff have no queue', async () => {
  for (const person of await Promise.all([createGuest(), createStaff({ suspended_at: new Date() })])) {
    expect(await refusalOf(person.rpc('support_queue'))).toBe('forbidden');
  }
});

test.each([
  { status: 'urgent' },
  { status: null },
  { search: 'a'.repeat(101) },
  { after: 'page 2' },
  { after: { updatedAt: 'soon', id: 1 } },
])('%j is refused', async (args) => {
  expect(await refusalOf(queue(args))).toBe('invalid_input');
});
