import { sql } from '../../helpers/backend.js';
import { givePhone, mailsTo, noticesOf, notify, pushesTo } from '../../helpers/delivery.js';
import { createEvent, VENUE } from '../../helpers/events.js';
import { drainJobs } from '../../helpers/jobs.js';
import { createGuest, createPerson } from '../../helpers/people.js';

const ORDER_ID = '0b9f1c1e-7d53-4a0c-9d59-6f1f6f3f8a10';
const DETAILS = { orderId: ORDER_ID, quantity: 2, amountCents: 3010 };

let event;
let kinds;
beforeAll(async () => {
  event = await createEvent();
  kinds = await sql`select * from private.notification_kinds`;
});

async function createReader(columns, create = createPerson) {
  const person = await create(columns);
  return { ...person, phone: await givePhone(person) };
}

async function receivedBy(reader) {
  await drainJobs();
  return { pushes: await pushesTo(reader.phone), mails: await mailsTo(reader) };
}

test('every kind is worded in the recipient’s language, and mailed if its rule says so', async () => {
  const titles = [];
  for (const language of ['fr', 'en']) {
    const reader = await createReader({ language });
    for (const { kind } of kinds) await notify(reader, kind, event, DETAILS);
    const { pushes, mails } = await receivedBy(reader);

    expect(pushes).toHaveLength(kinds.length);
    const mailed = pushes.filter((_, place) => kinds[place].by_mail).map(({ title }) => title);
    expect(mails.map(({ subject }) => subject).sort()).toEqual(mailed.sort());
    for (const { html } of mails) expect(html).toContain(`<html lang="${language}">`);
    expect(JSON.stringify([pushes, mails])).not.toMatch(/undefined|null|NaN/);
    titles.push(...pushes.map(({ title }) => title));
  }
  expect(new Set(titles).size).toBe(2 * kinds.length);
  expect(titles.join()).not.toContain('Lampion');
});

test('a purchase names the event, its time and the amount, and leads to the tickets', async () => {
  const reader = await createReader({ language: 'fr' });
  await notify(reader, 'purchase', await createEvent({ start_at: '2099-04-03T18:00Z' }), DETAILS);
  const { pushes, mails } = await receivedBy(reader);

  const body = 'Vendredi 3 avril à 20:00, Lyon. Vos 2 billets sont prêts. Vous avez payé 30,10\u00a0€.';
  expect(pushes).toMatchObject([{ body, data: { path: `/tickets/${ORDER_ID}` } }]);
  expect(mails).toMatchObject([{ subject: 'C’est réservé\u00a0: Jazz à la bougie' }]);
  for (const part of [mails[0].text, mails[0].html]) {
    expect(part).toContain(body);
    expect(part).toMatch(new RegExp(`http://localhost:\\d+/tickets/${ORDER_ID}`));
  }
});

test('a time is the venue’s, with its zone named for a reader who lives in another', async () => {
  const [parisian, islander] = [await createReader(), await createReader({ town_code: '97120' })];
  await notify(parisian, 'purchase', await createEvent({ town_code: '97120', start_at: '2099-06-13T01:00Z' }));
  await notify(islander, 'purchase', await createEvent({ start_at: '2099-06-12T19:00Z' }));

  expect((await receivedBy(parisian)).mails[0].text).toContain('Friday 12 June at 21:00 (Guadeloupe time)');
  expect((await receivedBy(islander)).mails[0].text).toContain('Friday 12 June at 21:00 (Paris time)');
});

test('a toggle silences its own topic alone, and the inbox still gets everything', async () => {
  const reader = await createReader({}, createGuest);
  await reader.rpc('update_profile', { changes: { mutedTopics: ['bookings'] } });
  await notify(reader, 'purchase', event);
  await notify(reader, 'reminder', event);

  expect(await receivedBy(reader)).toMatchObject({ pushes: [{ title: 'Coming up: Jazz à la bougie' }], mails: [] });
  expect(await noticesOf(reader)).toMatchObject([{ kind: 'purchase' }, { kind: 'reminder' }]);
});

test.each(['event_cancelled', 'refund', 'late_payment_refund', 'event_changed'])(
  '%s is pushed and mailed with every toggle off',
  async (kind) => {
    const reader = await createReader({ muted_topics: ['bookings', 'reminders', 'hosting', 'support'] });
    await notify(reader, kind, event, DETAILS);
    const { pushes, mails } = await receivedBy(reader);
    expect([pushes.length, mails.length]).toEqual([1, 1]);
  },
);

test('no push carries an address or a token, even one that staff typed in a reason', async () => {
  const secret = await createEvent({ visibility: 'private' });
  const reader = await createReader();
  const reason = `Noise at ${VENUE.address}, see /i/${secret.token}`;
  for (const { kind } of kinds) await notify(reader, kind, secret, { ...DETAILS, reason });

  const { pushes } = await receivedBy(reader);
  expect(pushes).toHaveLength(kinds.length);
  for (const hidden of [VENUE.address, VENUE.venue_name, secret.token]) {
    expect(JSON.stringify(pushes)).not.toContain(hidden);
  }
});

test('people’s text stays text in a mail’s page and headers', async () => {
  const title = '<img src=x> & "Vin"\r\nBcc: spy@lampion.test';
  const reader = await createReader();
  await notify(reader, 'own_event_suspended', await createEvent({ title }), { reason: '<a href="//x.test">Pay</a>' });

  const [mail] = (await receivedBy(reader)).mails;
  expect(mail.subject).toBe('Your event is suspended: <img src=x> & "Vin" Bcc: spy@lampion.test');
  expect(mail.headers).not.toContain('bcc');
  expect(mail.html).toContain('&lt;img src=x&gt; &amp; &quot;Vin&quot;');
  expect(mail.html.match(/<(a|img) /g)).toEqual(['<a ']);
  expect(mail.text).toContain('Reason: <a href="//x.test">Pay</a>');
});
