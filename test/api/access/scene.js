import { randomInt } from 'node:crypto';
import { sql, visitor } from '../../helpers/backend.js';
import { notify } from '../../helpers/delivery.js';
import { createEvent, giveTickets, inHours } from '../../helpers/events.js';
import { uploadPicture } from '../../helpers/files.js';
import { eventForm, venueIn } from '../../helpers/hosting.js';
import { drainJobs } from '../../helpers/jobs.js';
import { placeOrder } from '../../helpers/payments.js';
import { createGuest, createOrganiser, createPerson, createStaff, signIn } from '../../helpers/people.js';
import { report, submitIdentity } from '../../helpers/safety.js';
import { newWord } from '../../helpers/search.js';
import { decideUser } from '../../helpers/staff.js';
import { writeToSupport } from '../../helpers/support.js';

const allOf = async (promises) =>
  Object.fromEntries(await Promise.all(Object.entries(promises).map(async ([key, value]) => [key, await value])));

const newVenue = () => ({ venue_name: newWord(), address: newWord(), lat: Number(`45.77${randomInt(1e6)}1`) });

async function failingRefund(person, event) {
  const [ticket] = await giveTickets(person, event);
  return sql.begin(async (transaction) => {
    const [refund] = await transaction`
      insert into refunds (order_id, ticket_id, reason, amount_cents, attempts, last_error)
      values (${ticket.order_id}, ${ticket.id}, 'by_organiser', 1500, 3, 'Refused by the bank') returning id`;
    await transaction`delete from private.outbox where payload ->> 'id' = ${refund.id}`;
    return refund;
  });
}

/** A paid private event, and a person in each role of classification.js with what they have done about it. */
export async function arrangeScene() {
  const [title, legalName, note, message] = Array.from({ length: 4 }, newWord);
  const [venue, publicVenue] = [newVenue(), newVenue()];
  const birthDate = '1971-03-17';
  const people = await allOf({
    visitor,
    newcomer: signIn(),
    stranger: createOrganiser(),
    invited: createGuest(),
    uninvited: createGuest(),
    holder: createGuest({ birth_date: birthDate }),
    organiser: createOrganiser({ legal_name: legalName }),
    staff: createStaff(),
    suspended: createOrganiser({ role: 'staff' }),
    deleted: createOrganiser({ role: 'staff' }),
  });
  const { invited, uninvited, holder, organiser, staff, suspended, deleted } = people;
  const unlisted = { organiser, title, venue };
  const { event, ...others } = await allOf({
    // A change of date is what lets a paid ticket be returned.
    event: createEvent({ ...unlisted, visibility: 'private', price_cents: 1500, rescheduled_at: inHours(1) }),
    publicEvent: createEvent({ organiser, venue: publicVenue }),
    draft: createEvent({ ...unlisted, status: 'draft' }),
    suspendedEvent: createEvent({ ...unlisted, status: 'suspended' }),
    bystander: createPerson(),
  });

  const openLink = (token) => (person) => person.invoke('invitations/open', { token });
  const save = (person) => person.rpc('set_favourite', { event_id: event.id, saved: true });
  await Promise.all([uninvited, holder].map(openLink(event.token)));
  await Promise.all([save(uninvited), save(holder), writeToSupport(uninvited, { eventId: event.id })]);
  const { token } = (await organiser.invoke('invitations/replace', { eventId: event.id })).link;
  await Promise.all([invited, suspended, deleted].map(openLink(token)));
  const [[ticket]] = await Promise.all([holder, suspended, deleted].map((person) => giveTickets(person, event)));

  const deeds = await allOf({
    order: placeOrder(holder, event),
    verification: submitIdentity(holder),
    thread: uploadPicture(holder, 'support').then((imagePath) =>
      writeToSupport(holder, { body: message, imagePath, ticketId: ticket.id }),
    ),
    refund: failingRefund(others.bystander, event),
    form: eventForm({
      venue: venueIn('69123', { point: { lat: 45.76, lng: 4.83 } }),
      ageMin: '18',
      ageMax: '99',
      verifiedOnly: false,
      poster: 'music-1',
    }),
  });
  await Promise.all([
    report(invited, event, { note }),
    notify(holder, 'reminder', event),
    holder.invoke('safety/block', { organiserId: others.bystander.id }),
    decideUser(staff, 'suspend', suspended),
    deleted.invoke('account/delete'),
  ]);
  await drainJobs();

  const words = { title, legalName, note, message, venue, publicVenue, birthDate };
  return { people, ...people, ...words, ...others, ...deeds, event, ticket, token, replacedToken: event.token };
}
