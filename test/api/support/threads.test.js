import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../../helpers/backend.js';
import { createEvent, giveTickets } from '../../helpers/events.js';
import { uploadPicture } from '../../helpers/files.js';
import { createGuest, createStaff } from '../../helpers/people.js';
import { answerThread, writeToSupport } from '../../helpers/support.js';

const read = (person, thread) => person.rpc('support_thread', { thread_id: thread.id });
const lastShown = (thread) => ({ threadId: thread.id, messageId: thread.lastMessage.id });
const canDownload = async (person, path) => !(await person.client.storage.from('support').download(path)).error;

let guest, stranger, staff;
beforeAll(async () => {
  [stranger, staff] = await Promise.all([createGuest(), createStaff()]);
});
beforeEach(async () => {
  guest = await createGuest();
});

describe('a conversation', () => {
  test('a first message opens a thread, with its text intact', async () => {
    const body = 'Bonjour,\n<b>100 %</b> d’accord \\ 🎉';
    const thread = await writeToSupport(guest, { body: `  ${body}\n` });
    expect(thread).toMatchObject({ status: 'open', subject: null, messages: [{ body, fromStaff: false }] });
    expect(await guest.rpc('my_support_threads')).toMatchObject({ threads: [{ id: thread.id }], next: null });
  });

  test('a reply answers it and notifies once, and a new message reopens it', async () => {
    const thread = await writeToSupport(guest);
    const messageId = randomUUID();
    await Promise.all([1, 2, 3].map(() => answerThread(staff, thread, { messageId })));

    expect(await read(guest, thread)).toMatchObject({
      status: 'answered',
      hasUnreadReply: true,
      messages: [{ fromStaff: false }, { fromStaff: true, senderName: 'Nora' }],
    });
    expect((await guest.client.from('notifications').select('kind, data')).data).toEqual([
      { kind: 'support_reply', data: { threadId: thread.id } },
    ]);
    expect(await writeToSupport(guest, { threadId: thread.id })).toMatchObject({ status: 'open' });
  });

  test('the same first message sent five times at once is stored once', async () => {
    const ids = { threadId: randomUUID(), messageId: randomUUID() };
    const replies = await Promise.all(Array.from({ length: 5 }, () => writeToSupport(guest, ids)));
    expect(replies.map((thread) => thread.messages.length)).toEqual([1, 1, 1, 1, 1]);
  });

  test('a reply that arrived after the thread was shown stays unread', async () => {
    const unread = async () => (await guest.rpc('my_account')).unreadReplies;
    const shown = await answerThread(staff, await writeToSupport(guest));
    const latest = await answerThread(staff, shown);

    await guest.invoke('support/read', lastShown(shown));
    expect(await unread()).toBe(1);
    await guest.invoke('support/read', lastShown(latest));
    expect(await unread()).toBe(0);
  });

  test('staff close it, unless they have missed a message, and its author can reopen it', async () => {
    const shown = await writeToSupport(guest);
    const latest = await writeToSupport(guest, { threadId: shown.id });
    expect(await refusalOf(staff.invoke('support/close', lastShown(shown)))).toBe('thread_changed');
    expect(await staff.invoke('support/close', lastShown(latest))).toMatchObject({ thread: { status: 'closed' } });
    await staff.invoke('support/close', lastShown(latest));
    expect([...(await sql`select staff_id, action from private.staff_decisions where user_id = ${guest.id}`)]).toEqual([
      { staff_id: staff.id, action: 'thread_closed' },
    ]);
    expect(await writeToSupport(guest, { threadId: shown.id })).toMatchObject({ status: 'open' });
  });

  test('a suspended member keeps support', async () => {
    expect(await writeToSupport(await createGuest({ suspended_at: new Date() }))).toMatchObject({ status: 'open' });
  });
});

describe('who may do what', () => {
  test('a stranger can neither read a thread nor write in it', async () => {
    const thread = await writeToSupport(guest);
    expect(await refusalOf(read(stranger, thread))).toBe('thread_not_found');
    expect(await refusalOf(writeToSupport(stranger, { threadId: thread.id }))).toBe('thread_not_found');
    expect(await refusalOf(writeToSupport(stranger, lastShown(thread)))).toBe('invalid_input');
    expect(await refusalOf(stranger.invoke('support/read', lastShown(thread)))).toBe('thread_not_found');
    expect(await refusalOf(writeToSupport(visitor))).toBe('sign_in_required');
    expect(await read(guest, thread)).toEqual(thread);
  });

  test('repeating one’s own message under another thread’s id does not reveal that thread', async () => {
    const [thread, own] = await Promise.all([writeToSupport(guest), writeToSupport(stranger)]);
    const replay = writeToSupport(stranger, { threadId: thread.id, messageId: own.lastMessage.id });
    expect(await refusalOf(replay)).toBe('invalid_input');
  });

  test('only staff reply and close, and never in their own thread', async () => {
    const [thread, own] = await Promise.all([writeToSupport(guest), writeToSupport(staff)]);
    for (const person of [guest, stranger]) {
      expect(await refusalOf(answerThread(person, thread))).toBe('forbidden');
      expect(await refusalOf(person.invoke('support/close', lastShown(thread)))).toBe('forbidden');
    }
    expect(await refusalOf(answerThread(staff, own))).toBe('own_case');
    expect(await refusalOf(staff.invoke('support/close', lastShown(own)))).toBe('own_case');
  });

  test('both sides read each other’s pictures, and nobody else does', async () => {
    const [asked, answered, unsent] = await Promise.all(
      [guest, staff, staff].map((by) => uploadPicture(by, 'support')),
    );
    const thread = await writeToSupport(guest, { body: '', imagePath: asked });
    await answerThread(staff, thread, { imagePath: answered });

    for (const path of [asked, answered]) {
      const readers = await Promise.all([guest, staff, stranger, visitor].map((person) => canDownload(person, path)));
      expect(readers).toEqual([true, true, false, false]);
    }
    expect(await canDownload(guest, unsent)).toBe(false);
    expect(await refusalOf(writeToSupport(stranger, { imagePath: asked }))).toBe('image_missing');
  });
});

describe('its subject', () => {
  test('a ticket names its event, and must be the sender’s own', async () => {
    const event = await createEvent({ visibility: 'private' });
    const [ticket] = await giveTickets(guest, event);
    const { subject } = await writeToSupport(guest, { ticketId: ticket.id });

    expect(subject).toMatchObject({
      event: { id: event.id, title: event.title },
      ticket: { id: ticket.id, serial: 1 },
    });
    expect(await guest.rpc('support_subject', { order_id: ticket.order_id })).toEqual(subject);
    expect(await refusalOf(writeToSupport(stranger, { ticketId: ticket.id }))).toBe('ticket_not_found');
    expect(await refusalOf(stranger.rpc('support_subject', { order_id: ticket.order_id }))).toBe('ticket_not_found');
  });

  test('the picker offers one’s own orders, events and favourites, but no event that is out of reach', async () => {
    const guest = await createGuest();
    const [booked, hosted, saved, lost] = await Promise.all(
      [{}, { organiser: guest }, {}, { visibility: 'private' }].map((columns) => createEvent(columns)),
    );
    const [ticket] = await giveTickets(guest, booked, 2);
    await sql`insert into favourites ${sql([booked, saved, lost].map(({ id }) => ({ user_id: guest.id, event_id: id })))}`;

    expect(await guest.rpc('my_support_subjects')).toMatchObject({
      tickets: [{ event: { id: booked.id }, ticket: { id: ticket.id } }],
      hosted: [{ event: { id: hosted.id } }],
      saved: [{ event: { id: saved.id } }],
    });
  });

  test('a private event needs its link, and leaves the thread with it', async () => {
    const event = await createEvent({ visibility: 'private' });
    expect(await refusalOf(writeToSupport(guest, { eventId: event.id }))).toBe('event_not_found');

    await guest.invoke('invitations/open', { token: event.token });
    const thread = await writeToSupport(guest, { eventId: event.id });
    expect(thread.subject).toMatchObject({ event: { id: event.id }, ticket: null });

    await sql`delete from event_links where event_id = ${event.id}`;
    expect((await read(guest, thread)).subject).toBeNull();
    expect((await read(staff, thread)).subject).toMatchObject({ event: { id: event.id } });
  });
});

describe('limits', () => {
  test.each([
    [' \n ', 'message_empty'],
    ['a'.repeat(2001), 'message_too_long'],
  ])('an empty or overlong message names its fault and opens no thread', async (body, fault) => {
    await expect(writeToSupport(guest, { body })).rejects.toMatchObject({ status: 400, fields: { body: fault } });
    expect((await guest.rpc('my_support_threads')).threads).toEqual([]);
  });

  test('a message cut in the middle of an emoji is still sent', async () => {
    const thread = await writeToSupport(guest, { body: `${'a'.repeat(1999)}🎉`.slice(0, 2000) });
    expect(thread.messages[0].body).toHaveLength(2000);
  });

  test('the 11th thread of a day and the 61st message of an hour are refused', async () => {
    const [thread] = await Promise.all(Array.from({ length: 10 }, () => writeToSupport(guest)));
    expect(await refusalOf(writeToSupport(guest))).toBe('too_many_threads');

    await Promise.all(Array.from({ length: 50 }, () => writeToSupport(guest, { threadId: thread.id })));
    expect(await refusalOf(writeToSupport(guest, { threadId: thread.id }))).toBe('too_many_messages');
    expect((await writeToSupport(guest, lastShown(thread))).messages).toHaveLength(51);
  });

  test('a full thread takes only replies', async () => {
    const thread = await writeToSupport(guest);
    await sql`
      insert into support_messages (thread_id, sender_id, body)
      select ${thread.id}, ${guest.id}, 'Encore' from generate_series(2, 200)`;
    expect(await refusalOf(writeToSupport(guest, { threadId: thread.id }))).toBe('thread_full');
    expect((await answerThread(staff, thread)).messages).toHaveLength(201);
  });
});
