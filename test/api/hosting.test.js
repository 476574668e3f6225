import { randomUUID } from 'node:crypto';
import { refusalOf, sql, visitor } from '../helpers/backend.js';
import { themeId } from '../helpers/events.js';
import { uploadPicture } from '../helpers/files.js';
import { dayIn, eventForm, publishEvent, storedEvent, venueIn } from '../helpers/hosting.js';
import { drainJobs } from '../helpers/jobs.js';
import { createGuest, createOrganiser, createStaff } from '../helpers/people.js';

const DETAILS = { legalName: 'Camille Roux', country: 'FR' };

let host;
beforeEach(async () => {
  host = await createOrganiser();
});

const saveDraft = (organiser, fields) =>
  organiser.invoke('hosting/save-draft', { eventId: randomUUID(), visibility: 'public', ...fields });

describe('becoming an organiser', () => {
  test('a guest turns hosting on and publishes a free event at once', async () => {
    const guest = await createGuest();
    expect(await refusalOf(publishEvent(guest))).toBe('hosting_required');

    await guest.invoke('hosting/start', { ...DETAILS, legalName: '  Camille   Roux ' });
    expect(await guest.rpc('my_profile')).toMatchObject({
      role: 'organiser',
      legalName: 'Camille Roux',
      payoutStatus: 'none',
    });
    expect((await publishEvent(guest)).status).toBe('published');
  });

  test('staff keep their role', async () => {
    const staff = await createStaff();
    await staff.invoke('hosting/start', DETAILS);
    expect(await staff.rpc('my_profile')).toMatchObject({ role: 'staff', hosts: true });
  });

  test.each([
    [{ legalName: ' x ' }, { legalName: 'legal_name_length' }],
    [{ legalName: 'x'.repeat(101) }, { legalName: 'legal_name_length' }],
    [{ country: 'BE' }, { country: 'country_unsupported' }],
  ])('%j is refused', async (changes, fields) => {
    await expect(host.invoke('hosting/start', { ...DETAILS, ...changes })).rejects.toMatchObject({ fields });
  });

  test('the name that the payment provider knows cannot change', async () => {
    expect(await refusalOf(host.invoke('hosting/start', DETAILS))).toBe('legal_name_fixed');
  });

  test('a suspended person can neither start hosting nor publish', async () => {
    const suspended = await createOrganiser({ suspended_at: new Date() });
    expect(await refusalOf(suspended.invoke('hosting/start', DETAILS))).toBe('account_suspended');
    expect(await refusalOf(publishEvent(suspended))).toBe('account_suspended');
  });
});

describe('publishing', () => {
  test.each(['none', 'pending', 'restricted'])('with payouts %s, only a free event is published', async (status) => {
    const organiser = await createOrganiser({ payout_status: status });
    expect(await refusalOf(publishEvent(organiser, { price: '10' }))).toBe('payout_required');
    expect(await sql`select from events where organiser_id = ${organiser.id}`).toHaveLength(0);

    const free = await publishEvent(organiser, { price: '0' });
    expect(free.status).toBe('published');
    expect(await refusalOf(free.edit({ price: '10' }))).toBe('payout_required');
  });

  test('a public event is found at once by theme, text and distance', async () => {
    const point = { lat: 45.9, lng: 6.13 };
    const games = await themeId('games');
    const { id } = await publishEvent(host, {
      title: 'Tournoi de crokinole',
      themeId: games,
      venue: venueIn('74010', { point }),
    });

    const replies = await Promise.all([
      visitor.rpc('search_events', { filters: { themeId: games, from: dayIn(10), to: dayIn(10) } }),
      visitor.rpc('search_events', { filters: { text: 'crokinole' } }),
      visitor.invoke('places/nearby', { ...point, radiusKm: 1 }),
    ]);
    for (const { events } of replies) expect(events.map((event) => event.id)).toContain(id);
  });

  test('a private event is reached by its link alone, which a draft does not have yet', async () => {
    const form = await eventForm({ title: 'Récital de glassharmonica', visibility: 'private' });
    const links = async () => (await host.client.from('event_links').select().eq('event_id', form.eventId)).data;
    await saveDraft(host, form);
    expect(await links()).toEqual([]);

    await host.invoke('hosting/publish', form);
    const [{ token }] = await links();
    expect((await visitor.rpc('search_events', { filters: { text: 'glassharmonica' } })).events).toEqual([]);
    expect(await refusalOf(visitor.rpc('event_detail', { event_id: form.eventId }))).toBe('event_not_found');
    expect((await visitor.invoke('invitations/open', { token })).event).toMatchObject({ title: form.title });
  });

  test('the same form sent eight times at once makes one event with one link', async () => {
    const form = await eventForm({ visibility: 'private' });
    await Promise.all(Array.from({ length: 8 }, () => host.invoke('hosting/publish', form)));
    const made = await sql`select from events join event_links on event_id = id where organiser_id = ${host.id}`;
    expect(made).toHaveLength(1);
  });

  test('the 21st new event of a day is refused, while the others can still be saved', async () => {
    const drafts = await Promise.all(Array.from({ length: 20 }, () => saveDraft(host)));
    await expect(saveDraft(host)).rejects.toMatchObject({ code: 'too_many_events', status: 429 });
    expect((await publishEvent(host, { eventId: drafts[0].event.id })).status).toBe('published');
  });

  test('without a pin the venue is at the centre of its commune, and says so', async () => {
    const { id } = await publishEvent(host);
    const { venue, town } = await host.rpc('event_detail', { event_id: id });
    expect(venue).toMatchObject({ lat: town.lat, lng: town.lng, approximate: true });
  });

  test('a poster from another theme gives way to the theme’s first', async () => {
    expect((await publishEvent(host, { poster: 'music-4' })).poster).toBe('music-4');
    expect((await publishEvent(host, { poster: 'wine-4' })).poster).toBe('music-1');
  });
});

describe('drafts', () => {
  test('a draft may be nearly empty, and only its organiser sees it', async () => {
    const { event } = await saveDraft(host, { title: 'A', price: '12' });
    expect(await host.rpc('hosted_event', { event_id: event.id })).toMatchObject({
      status: 'draft',
      title: 'A',
      priceCents: 1200,
      localStart: null,
      venue: null,
    });
    expect(await refusalOf((await createGuest()).rpc('event_detail', { event_id: event.id }))).toBe('event_not_found');
  });

  test('a draft can be deleted, twice without harm', async () => {
    const { event } = await saveDraft(host, await eventForm());
    await host.invoke('hosting/delete-draft', { eventId: event.id });
    await host.invoke('hosting/delete-draft', { eventId: event.id });
    expect(await storedEvent(event.id)).toBeUndefined();
  });

  test('a published event can be neither deleted nor made a draft again', async () => {
    const { id, form } = await publishEvent(host);
    expect(await refusalOf(host.invoke('hosting/delete-draft', { eventId: id }))).toBe('already_published');
    expect(await refusalOf(saveDraft(host, form))).toBe('already_published');
  });
});

describe('covers', () => {
  async function uploadCover(person) {
    const path = await uploadPicture(person, 'covers');
    await uploadPicture(person, 'covers', path.replace('.jpg', '-card.jpg'));
    return path;
  }

  async function sizesKept(path) {
    await drainJobs();
    return (await sql`select from storage.objects where name like ${path.replace('.jpg', '%')}`).length;
  }

  test('a replaced cover is removed in both sizes, as is that of a deleted draft', async () => {
    const [first, second] = await Promise.all([uploadCover(host), uploadCover(host)]);
    const { event } = await saveDraft(host, { coverPath: first });
    await saveDraft(host, { eventId: event.id, coverPath: second });
    expect([await sizesKept(first), await sizesKept(second)]).toEqual([0, 2]);

    await host.invoke('hosting/delete-draft', { eventId: event.id });
    expect(await sizesKept(second)).toBe(0);
  });

  test('a cover stays while another event shows it, or when the edit is refused', async () => {
    const coverPath = await uploadCover(host);
    const [first, second] = [await publishEvent(host, { coverPath }), await publishEvent(host, { coverPath })];
    await first.edit({ coverPath: null });
    expect(await refusalOf(second.edit({ coverPath: null, start: `${dayIn(-2)}T20:00` }))).toBe('start_in_past');
    expect(await sizesKept(coverPath)).toBe(2);
  });

  test('someone else’s picture, or one without its card size, is refused', async () => {
    for (const coverPath of [await uploadCover(await createGuest()), await uploadPicture(host, 'covers')]) {
      expect(await refusalOf(publishEvent(host, { coverPath }))).toBe('image_missing');
    }
  });
});

describe('what is not the caller’s to change', () => {
  test.each([
    ['another organiser', createOrganiser],
    ['staff', () => createStaff({ legal_name: 'Nora Haddad' })],
  ])('%s cannot read the form of an event, edit it or delete it', async (_, create) => {
    const [stranger, form] = await Promise.all([create(), eventForm()]);
    await saveDraft(host, form);
    const before = await storedEvent(form.eventId);

    expect(await refusalOf(stranger.rpc('hosted_event', { event_id: form.eventId }))).toBe('event_not_found');
    expect(await refusalOf(saveDraft(stranger, { ...form, title: 'À moi' }))).toBe('event_not_found');
    expect(await refusalOf(stranger.invoke('hosting/publish', form))).toBe('event_not_found');
    await stranger.invoke('hosting/delete-draft', { eventId: form.eventId });
    expect(await storedEvent(form.eventId)).toEqual(before);
  });

  test('featuring, counts and the status cannot be set through the form or the table', async () => {
    const forged = { featured: true, sold_count: 9, status: 'ended' };
    const { id } = await publishEvent(host, { ...forged, soldCount: 9 });
    for (const [column, value] of Object.entries(forged)) {
      const update = host.client.from('events').update({ [column]: value });
      expect((await update.eq('id', id)).status).toBe(403);
    }
    expect(await storedEvent(id)).toMatchObject({ featured: false, sold_count: 0, status: 'published' });
  });
});
