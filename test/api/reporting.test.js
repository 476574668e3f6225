import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets } from '../helpers/events.js';
import { createGuest, createOrganiser, createPerson, createStaff, organiserColumns } from '../helpers/people.js';
import { report } from '../helpers/safety.js';

const reportsSeenBy = async (person, event) =>
  (await person.client.from('reports').select('reason, note, status').eq('event_id', event.id)).data;

describe('reporting an event', () => {
  test('keeps the reason and the note, once however often it is retried', async () => {
    const [guest, event] = await Promise.all([createGuest(), createEvent()]);
    const fields = { reportId: randomUUID(), reason: 'unsafe', note: '  Une seule sortie <b>! ' };
    await Promise.all([1, 2, 3].map(() => report(guest, event, fields)));
    expect(await reportsSeenBy(guest, event)).toEqual([
      { reason: 'unsafe', note: 'Une seule sortie <b>!', status: 'open' },
    ]);
  });

  test('one person files three at most, even all at once', async () => {
    const [guest, event] = await Promise.all([createGuest(), createEvent()]);
    const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => report(guest, event)));
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(5).fill('already_reported'));
    expect(await reportsSeenBy(guest, event)).toHaveLength(3);
  });

  test('the 21st report of a day is refused', async () => {
    const [guest, organiser] = await Promise.all([createGuest(), createPerson(organiserColumns())]);
    for (let filed = 0; filed < 20; filed++) await report(guest, await createEvent({ organiser }));
    await expect(report(guest, await createEvent())).rejects.toMatchObject({ code: 'report_limit', status: 429 });
  });

  test('organisers never learn who reported, even when they are staff', async () => {
    const [guest, ...hosts] = await Promise.all([createGuest(), createOrganiser(), createStaff()]);
    for (const organiser of hosts) {
      const event = await createEvent({ organiser });
      await report(guest, event);
      expect(await reportsSeenBy(organiser, event)).toEqual([]);
      expect(await refusalOf(report(organiser, event))).toBe('own_event');
    }
  });

  test('a private event can be reported only by those who can see it', async () => {
    const [guest, event] = await Promise.all([createGuest(), createEvent({ visibility: 'private' })]);
    expect(await refusalOf(report(guest, event))).toBe('event_not_found');
    expect(await refusalOf(report(guest, { id: randomUUID() }))).toBe('event_not_found');
    await giveTickets(guest, event);
    await report(guest, event);
    expect(await reportsSeenBy(guest, event)).toHaveLength(1);
  });

  test('needs sign-in, a known reason and a note of 1,000 characters at most', async () => {
    const [guest, event] = await Promise.all([createGuest(), createEvent()]);
    expect(await refusalOf(report(visitor, event))).toBe('sign_in_required');
    await expect(report(guest, event, { reason: 'dull', note: 'a'.repeat(1001) })).rejects.toMatchObject({
      fields: { reason: 'report_reason_required', note: 'report_note_length' },
    });
  });
});

describe('blocking an organiser', () => {
  const block = (person, { id }) => person.invoke('safety/block', { organiserId: id });

  test('lists their public face until it is undone', async () => {
    const [guest, organiser] = await Promise.all([createGuest(), createOrganiser()]);
    await Promise.all([block(guest, organiser), block(guest, organiser)]);
    expect(await guest.rpc('my_blocked_organisers')).toEqual([
      { id: organiser.id, name: 'Malik', photoPath: null, verified: false },
    ]);
    expect((await organiser.client.from('blocked_organisers').select()).data).toEqual([]);

    await guest.invoke('safety/unblock', { organiserId: organiser.id });
    expect(await guest.rpc('my_blocked_organisers')).toEqual([]);
  });

  test('is refused for oneself, for nobody, and past 200 people', async () => {
    const guest = await createGuest();
    expect(await refusalOf(block(guest, guest))).toBe('invalid_input');
    expect(await refusalOf(block(guest, { id: randomUUID() }))).toBe('person_not_found');

    const [oneMore, ...hosts] = await Promise.all(Array.from({ length: 201 }, () => createPerson()));
    await sql`insert into blocked_organisers ${sql(hosts.map(({ id }) => ({ user_id: guest.id, organiser_id: id })))}`;
    expect(await refusalOf(block(guest, oneMore))).toBe('block_limit');
    expect(await guest.rpc('my_blocked_organisers')).toHaveLength(200);
  });
});
