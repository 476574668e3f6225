import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { backend, refusalOf, sql, visitor } from '../helpers/backend.js';
import { createEvent, giveTickets, inHours, VENUE } from '../helpers/events.js';
import { createGuest, createOrganiser, createStaff, signIn } from '../helpers/people.js';

const open = async (person, token) => (await person.invoke('invitations/open', { token })).event;
const reopen = async (person, event) => (await person.invoke('invitations/reopen', { eventId: event.id })).event;
const manage = async (person, action, event) =>
  (await person.invoke(`invitations/${action}`, { eventId: event.id })).link;
const invitationsOf = async (person) => (await person.rpc('my_account')).invitations.map((card) => card.id);
const unknownToken = () => randomBytes(16).toString('hex');

let organiser, guest;
beforeAll(async () => {
  [organiser, guest] = await Promise.all([createOrganiser(), createGuest()]);
});

const createPrivateEvent = (columns) => createEvent({ organiser, visibility: 'private', ...columns });

describe('opening a link', () => {
  test('a link opened signed out still opens through sign-up, and is found again later', async () => {
    const event = await createPrivateEvent();
    expect(await open(visitor, event.token)).toMatchObject({ id: event.id, organiser: { name: 'Malik' } });

    const newcomer = await signIn();
    expect(await open(newcomer, event.token)).toMatchObject({ id: event.id });
    await newcomer.rpc('complete_profile', { display_name: 'Léa', birth_date: '1998-03-14', town_code: '69123' });
    await open(newcomer, event.token);

    const onAnotherPhone = await signIn(newcomer.email);
    expect(await invitationsOf(onAnotherPhone)).toEqual([event.id]);
    expect(await reopen(onAnotherPhone, event)).toMatchObject({ id: event.id, bookingRefusal: null });
  });

  test('no reply gives a link holder the street, the venue’s name or the exact point', async () => {
    const event = await createPrivateEvent();
    const holder = await createGuest();
    const replies = [await open(visitor, event.token), await open(holder, event.token), await reopen(holder, event)];
    await holder.rpc('set_favourite', { event_id: event.id, saved: true });
    replies.push(await holder.rpc('my_favourites'), await holder.rpc('my_account'));

    for (const reply of replies.map((reply) => JSON.stringify(reply))) {
      expect(reply).toContain(event.id);
      for (const secret of Object.values(VENUE)) expect(reply).not.toContain(String(secret));
    }
    for (const table of ['event_addresses', 'event_links']) {
      expect((await holder.client.from(table).select().eq('event_id', event.id)).data).toEqual([]);
    }
  });

  test('a ticket shows the address, and its refund takes it away', async () => {
    const event = await createPrivateEvent();
    const [ticket] = await giveTickets(guest, event);
    expect((await open(guest, event.token)).venue).toMatchObject({ address: VENUE.address });
    await sql`update tickets set status = 'refunded' where id = ${ticket.id}`;
    expect((await reopen(guest, event)).venue).toBeNull();
  });

  test('capitals and stray spaces do not matter', async () => {
    const event = await createPrivateEvent();
    expect(await open(visitor, ` ${event.token.toUpperCase()}\n`)).toMatchObject({ id: event.id });
  });

  test.each([
    [{ status: 'cancelled' }, 'cancelled'],
    [{ start_at: inHours(-9) }, 'ended'],
  ])('with %j it opens and says so', async (columns, status) => {
    expect(await open(visitor, (await createPrivateEvent(columns)).token)).toMatchObject({ status });
  });

  test('knowing the event’s id is not enough', async () => {
    expect(await refusalOf(reopen(guest, await createPrivateEvent()))).toBe('invitation_not_found');
  });
});

describe('dead links', () => {
  test('unknown, replaced, disabled, draft and suspended all get the same answer', async () => {
    const events = await Promise.all([{}, {}, { status: 'draft' }, { status: 'suspended' }].map(createPrivateEvent));
    await manage(organiser, 'replace', events[0]);
    await manage(organiser, 'disable', events[1]);

    for (const token of [unknownToken(), 'nonsense', '', ...events.map((event) => event.token)]) {
      await expect(open(guest, token)).rejects.toMatchObject({ code: 'invitation_not_found', status: 404 });
    }
  });

  test('wrong tokens are limited per account, and a good one still opens', async () => {
    const [event, guesser] = await Promise.all([createPrivateEvent(), createGuest()]);
    const codes = await Promise.all(Array.from({ length: 22 }, () => refusalOf(open(guesser, unknownToken()))));
    expect(codes.filter((code) => code === 'too_many_wrong_links')).toHaveLength(2);

    expect(await open(guesser, event.token)).toMatchObject({ id: event.id });
    expect(await refusalOf(open(guest, unknownToken()))).toBe('invitation_not_found');
  });

  test('a visitor who shares a guesser’s address is not locked out', async () => {
    const event = await createPrivateEvent();
    await Promise.all(Array.from({ length: 20 }, () => refusalOf(open(visitor, unknownToken()))));
    const [wrong, good] = await Promise.allSettled([open(visitor, unknownToken()), open(visitor, event.token)]);
    // Every test's visitor has this address.
    await sql`delete from private.rate_counters where action = 'wrong_invitation'`;

    expect(wrong.reason).toMatchObject({ code: 'too_many_wrong_links', status: 429 });
    expect(good.value).toMatchObject({ id: event.id });
  });

  test('no token reaches the log, good, wrong or malformed', async () => {
    const [event, wrong] = [await createPrivateEvent(), unknownToken()];
    await open(guest, event.token);
    await refusalOf(open(guest, wrong));
    expect(await refusalOf(open(guest, `${event.token}\0`))).toBe('invitation_not_found');

    const log = await readFile(backend.logFile, 'utf8');
    expect(log).not.toContain(event.token);
    expect(log).not.toContain(wrong);
  });
});

describe('the organiser’s link', () => {
  test('counts each member who opened it once, and neither visitors nor the organiser', async () => {
    const event = await createPrivateEvent();
    for (const person of [guest, guest, await createGuest(), visitor, organiser]) await open(person, event.token);
    expect(await manage(organiser, 'link', event)).toEqual({ token: event.token, openedCount: 2 });
  });

  test('replacing it shuts out those without a ticket until they open the new one', async () => {
    const [event, ticketHolder] = await Promise.all([createPrivateEvent(), createGuest()]);
    await Promise.all([open(guest, event.token), giveTickets(ticketHolder, event)]);

    const link = await manage(organiser, 'replace', event);
    expect(link).toEqual({ token: expect.stringMatching(/^[0-9a-f]{32}$/), openedCount: 0 });
    expect(await refusalOf(reopen(guest, event))).toBe('invitation_not_found');
    expect(await invitationsOf(guest)).not.toContain(event.id);
    expect(await reopen(ticketHolder, event)).toMatchObject({ holdsTicket: true });

    await open(guest, link.token);
    expect(await reopen(guest, event)).toMatchObject({ id: event.id });
  });

  test('turning it off and on again gives a new token, which a repeat keeps', async () => {
    const event = await createPrivateEvent();
    await open(guest, event.token);
    expect(await manage(organiser, 'disable', event)).toEqual({ token: null, openedCount: 0 });

    const link = await manage(organiser, 'enable', event);
    expect(await manage(organiser, 'enable', event)).toEqual(link);
    expect(await open(visitor, link.token)).toMatchObject({ id: event.id });
    expect(await refusalOf(reopen(guest, event))).toBe('invitation_not_found');
  });

  test('nobody else reads or changes it, staff included', async () => {
    const [event, staff] = await Promise.all([createPrivateEvent(), createStaff()]);
    await open(guest, event.token);
    for (const action of ['link', 'replace', 'disable', 'enable']) {
      expect(await refusalOf(manage(visitor, action, event))).toBe('sign_in_required');
      expect(await refusalOf(manage(guest, action, event))).toBe('event_not_found');
      expect(await refusalOf(manage(staff, action, event))).toBe('event_not_found');
    }
    expect((await manage(organiser, 'link', event)).token).toBe(event.token);
  });

  test('a public event has none', async () => {
    expect(await refusalOf(manage(organiser, 'enable', await createEvent({ organiser })))).toBe('event_not_private');
  });
});
