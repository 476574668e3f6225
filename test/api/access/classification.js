// Who may do what. Every table, view, RPC, route and bucket needs a row here, or access.test.js fails.
// A row is `name: [who is let through, what they ask for]`, given the scene of scene.js and the person asking.
// The others must be refused, except those that it `ignores`, who are answered while nothing changes.
// A name may come again with a variant in brackets. fuzz.test.js spoils these same inputs, so give optional fields too.
import { randomUUID as newId } from 'node:crypto';
import { newPushToken } from '../../helpers/delivery.js';
import { uploadIdentity } from '../../helpers/safety.js';
import { REASON as reason } from '../../helpers/staff.js';

export const EVERYONE = [
  'visitor', // Signed out.
  'newcomer', // Has the link and has signed in, but has no profile yet.
  'stranger', // Another organiser.
  'invited', // Opened the link, and reported the event.
  'uninvited', // Opened and saved the event before its link was replaced.
  'holder', // Likewise, but has a ticket, a pending order, an identity check and a support thread.
  'organiser',
  'staff',
  'suspended', // Was staff and an organiser, with the link and a ticket.
  'deleted', // Likewise, and still has an unexpired token.
];
const without = (roles, ...excluded) => roles.filter((role) => !excluded.includes(role));

const NOBODY = [];
const SIGNED_IN = without(EVERYONE, 'visitor');
const ACCOUNTS = without(SIGNED_IN, 'deleted');
const MEMBERS = without(ACCOUNTS, 'newcomer');
const ACTIVE = without(MEMBERS, 'suspended');
const [HOLDER, ORGANISER, STAFF] = [['holder'], ['organiser'], ['staff']];
const HOSTS = ['stranger', 'organiser'];
const INSIDERS = ['holder', 'organiser', 'staff', 'suspended'];
const GUESTS = ['invited', 'holder', 'staff'];
const WITH_LINK = ['newcomer', 'invited', 'organiser', 'suspended', 'deleted'];

/** No reply of any kind may hold one of these, except to the people named. */
export const SECRETS = {
  'private title': [[...INSIDERS, 'invited', 'newcomer'], (s) => [s.title]],
  'private address': [INSIDERS, (s) => Object.values(s.venue)],
  'public street and exact point': [MEMBERS, (s) => [s.publicVenue.address, s.publicVenue.lat]],
  'link token': [ORGANISER, (s) => [s.token]],
  'signed ticket code': [HOLDER, (s) => [s.ticket.code]],
  'e-mail and birth date': [['holder', 'staff'], (s) => [s.holder.email, s.birthDate]],
  'identity pictures': [['holder', 'staff'], (s) => [s.verification.idImagePath, s.verification.selfiePath]],
  'support message': [['holder', 'staff'], (s) => [s.message]],
  'legal name and e-mail': [['organiser', 'staff'], (s) => [s.legalName, s.organiser.email]],
  'report and reporter': [['invited', 'staff'], (s) => [s.note, s.invited.id]],
};

const event_id = (s) => ({ event_id: s.event.id });
const holder_id = (s) => ({ user_id: s.holder.id });

/** Who can read the rows that match. Nobody can write to any table or view. */
export const RELATIONS = {
  towns: [EVERYONE, () => ({ code: '69123' })],
  themes: [EVERYONE, () => ({ slug: 'music' })],
  listings: [EVERYONE, (s) => ({ id: s.publicEvent.id })],
  'listings (private)': [NOBODY, (s) => ({ id: s.event.id })],
  events: [EVERYONE, (s) => ({ organiser_id: s.organiser.id })],
  'events (private)': [INSIDERS, (s) => ({ id: s.event.id })],
  'events (draft)': [['organiser', 'staff'], (s) => ({ id: s.draft.id })],
  'events (suspended)': [['organiser', 'staff'], (s) => ({ id: s.suspendedEvent.id })],
  event_addresses: [MEMBERS, (s) => ({ event_id: s.publicEvent.id })],
  'event_addresses (private)': [INSIDERS, event_id],
  event_links: [ORGANISER, event_id],
  opened_invitations: [NOBODY, event_id],
  profiles: [['holder', 'staff'], (s) => ({ id: s.holder.id })],
  'profiles (organiser)': [['organiser', 'staff'], (s) => ({ id: s.organiser.id })],
  'profiles (deleted)': [STAFF, (s) => ({ id: s.deleted.id })],
  favourites: [HOLDER, holder_id],
  blocked_organisers: [HOLDER, holder_id],
  notifications: [HOLDER, holder_id],
  orders: [['holder', 'staff'], holder_id],
  'orders (deleted)': [STAFF, (s) => ({ user_id: s.deleted.id })],
  tickets: [HOLDER, (s) => ({ id: s.ticket.id })],
  'tickets (own)': [['holder', 'suspended'], event_id],
  refunds: [NOBODY, (s) => ({ id: s.refund.id })],
  payouts: [NOBODY, event_id],
  barred_guests: [NOBODY, event_id],
  verifications: [['holder', 'staff'], holder_id],
  reports: [['invited', 'staff'], event_id],
  support_threads: [['holder', 'staff'], holder_id],
  support_messages: [['holder', 'staff'], (s) => ({ thread_id: s.thread.id })],
};

/** Who can add to their own folder, and who can read or list the holder's. Nobody can change or remove a file. */
export const BUCKETS = {
  covers: { upload: ACTIVE, read: EVERYONE, list: NOBODY },
  avatars: { upload: ACTIVE, read: EVERYONE, list: NOBODY },
  identity: { upload: ACTIVE, read: ['holder', 'staff'], list: ['holder', 'staff'] },
  support: { upload: MEMBERS, read: ['holder', 'staff'], list: ['holder', 'staff'] },
};

const point = { lat: 45.77, lng: 4.83 };
const place = { ...point, radiusKm: 25 };
const area = { north: 46, south: 45, east: 5, west: 4 };
const filters = (s) => ({ filters: { organiserId: s.organiser.id, text: 'bougies', categories: ['culture'] } });
const eventId = (s) => ({ eventId: s.event.id });
const ticketId = (s) => ({ ticketId: s.ticket.id });
const orderId = (s) => ({ orderId: s.order.id });
const lastMessage = (s) => ({ threadId: s.thread.id, messageId: s.thread.lastMessage.id });
const newMessage = (s) => ({ threadId: s.thread.id, messageId: newId(), body: 'Bonjour' });
const ownLink = (s, me) => ({ token: WITH_LINK.some((role) => s[role] === me) ? s.token : s.replacedToken });
const ownLegalName = (s, me) => (me === s.organiser ? s.legalName : 'Malik Benali');

function ownPictures({ holder, verification: { idImagePath, selfiePath } }, me) {
  const holders = { idImagePath, selfiePath };
  return me === holder ? holders : uploadIdentity(me).catch(() => holders);
}

export const RPCS = {
  search_events: [EVERYONE, (s) => ({ ...filters(s), place })],
  count_events: [EVERYONE, filters],
  loosen_search: [EVERYONE, filters],
  home_rows: [EVERYONE, () => ({ place })],
  map_events: [EVERYONE, (s) => ({ ...filters(s), area })],
  event_detail: [EVERYONE, (s) => ({ event_id: s.publicEvent.id })],
  'event_detail (private)': [INSIDERS, event_id],
  'event_detail (draft)': [['organiser', 'staff'], (s) => ({ event_id: s.draft.id })],
  set_favourite: [[...INSIDERS, 'invited'], (s) => ({ ...event_id(s), saved: true })],
  my_favourites: [MEMBERS],
  my_tickets: [MEMBERS],
  organiser_page: [EVERYONE, (s) => ({ organiser_id: s.publicEvent.organiser_id })],

  complete_profile: [ACCOUNTS, () => ({ display_name: 'Léa', birth_date: '1990-01-01', town_code: '69123' })],
  update_profile: [MEMBERS, () => ({ changes: { name: 'Léa', townCode: '2A004', mutedTopics: ['hosting'] } })],
  my_profile: [SIGNED_IN],
  my_account: [ACCOUNTS],
  my_blocked_organisers: [SIGNED_IN],
  my_verification: [MEMBERS],
  mark_notifications_read: [MEMBERS, () => ({ up_to_id: 1e9 })],
  register_push_token: [MEMBERS, () => ({ token: newPushToken() })],
  forget_push_token: [SIGNED_IN, () => ({ token: newPushToken() })],

  hosting_summary: [MEMBERS],
  hosted_events: [MEMBERS, () => ({ section: 'upcoming' })],
  hosted_event: [ORGANISER, event_id],
  door_summary: [ORGANISER, event_id],
  list_attendees: [ORGANISER, event_id],

  my_support_subjects: [MEMBERS],
  my_support_threads: [MEMBERS],
  support_thread: [['holder', 'staff'], (s) => ({ thread_id: s.thread.id })],
  support_subject: [[...INSIDERS, 'invited'], event_id],
  'support_subject (order)': [HOLDER, (s) => ({ order_id: s.ticket.order_id })],
  support_queue: [STAFF],

  staff_counts: [STAFF],
  staff_events: [STAFF],
  staff_event: [STAFF, event_id],
  staff_reports: [STAFF],
  staff_event_reports: [STAFF, event_id],
  staff_people: [STAFF],
  staff_person: [STAFF, holder_id],
  staff_verifications: [STAFF],
  staff_verification: [STAFF, (s) => ({ verification_id: s.verification.id })],
  staff_transfers: [STAFF],
  staff_transfer: [STAFF, (s) => ({ transfer_id: s.refund.id })],
  staff_log: [STAFF],
};

/** RPCs that only the functions may call. */
export const SERVER_RPCS = `
  find_towns town_at town_labels find_venues
  open_invitation reopen_invitation read_event_link switch_event_link replace_event_link
  start_hosting save_event delete_draft payout_account attach_payout_account record_payout_status
  create_order payment_terms attach_payment review_order record_payment begin_transfer record_transfer
  return_ticket refund_ticket unbar_guest preview_cancellation cancel_own_event prepare_wallet_pass
  scan_ticket check_in_ticket undo_check_in
  submit_identity report_event block_organiser unblock_organiser preview_account_deletion delete_account
  send_support_message mark_support_thread_read reply_to_support_thread close_support_thread
  feature_event decide_reports decide_verification correct_birth_date retry_failing_transfer
  suspend_event restore_event cancel_suspended_event suspend_user restore_user
  claim_jobs settle_jobs load_deliveries drop_push_tokens expire_orders queue_due_payouts
  end_past_events send_reminders prune_old_rows prune_abandoned_files cancel_events_suspended_at_start
  refresh_frequent_terms
`.match(/\w+/g);

export const ROUTES = {
  'places/nearby': [EVERYONE, (s) => ({ ...place, ...filters(s) })],
  'places/counts': [EVERYONE, (s) => ({ ...place, ...filters(s) })],
  'places/loosen': [EVERYONE, (s) => ({ ...place, ...filters(s) })],
  'places/map': [EVERYONE, (s) => ({ ...area, ...filters(s) })],
  'places/home': [EVERYONE, () => point],
  'places/towns': [EVERYONE, () => ({ text: 'Lyon' })],
  'places/town-at': [EVERYONE, () => point],
  'places/labels': [EVERYONE, () => area],
  'places/venues': [ACTIVE, (s) => ({ text: s.venue.venue_name })],

  'invitations/open': [without(WITH_LINK, 'deleted'), ownLink],
  'invitations/open (replaced)': [NOBODY, (s) => ({ token: s.replacedToken })],
  'invitations/reopen': [[...INSIDERS, 'invited'], eventId],
  'invitations/link': [ORGANISER, eventId],
  'invitations/replace': [ORGANISER, eventId],
  'invitations/disable': [ORGANISER, eventId],
  'invitations/enable': [ORGANISER, eventId],

  'hosting/start': [ACTIVE, (s, me) => ({ legalName: ownLegalName(s, me), country: 'FR' })],
  'hosting/save-draft': [ORGANISER, (s) => ({ ...s.form, eventId: s.draft.id })],
  'hosting/delete-draft': [ORGANISER, (s) => ({ eventId: s.draft.id }), { ignores: ['stranger'] }],
  'hosting/publish': [ORGANISER, (s) => ({ ...s.form, eventId: s.publicEvent.id, tellHolders: true })],
  'hosting/publish (new)': [HOSTS, (s) => ({ ...s.form, eventId: newId() })],
  'door/scan': [ORGANISER, (s) => ({ ...eventId(s), code: s.ticket.code, scanId: newId() })],
  'door/check-in': [ORGANISER, (s) => ({ ...ticketId(s), scanId: newId() })],
  'door/undo': [ORGANISER, ticketId],

  'orders/create': [GUESTS, (s) => ({ ...eventId(s), quantity: 1, requestId: newId(), expectedPriceCents: 1500 })],
  'orders/pay': [HOLDER, orderId],
  'orders/settle': [HOLDER, orderId],
  'orders/abandon': [HOLDER, orderId],
  'orders/return-ticket': [HOLDER, ticketId],
  'orders/refund-ticket': [ORGANISER, (s) => ({ ...ticketId(s), bar: true })],
  'orders/unbar-guest': [ORGANISER, ticketId],
  'orders/cancel-preview': [ORGANISER, eventId],
  'orders/cancel-event': [ORGANISER, eventId],
  'payments/availability': [EVERYONE],
  'payments/account': [MEMBERS],
  'payments/onboard': [HOSTS, () => ({ returnTo: 'app' })],
  'payments/webhook': [NOBODY, () => ({ type: 'intent', id: 'any' })],
  'wallet/availability': [EVERYONE],
  'wallet/pass': [HOLDER, ticketId],

  'safety/submit-identity': [ACTIVE, ownPictures],
  'safety/report': [GUESTS, (s) => ({ ...eventId(s), reportId: newId(), reason: 'scam', note: 'Adresse fausse' })],
  'safety/block': [MEMBERS, (s) => ({ organiserId: s.bystander.id })],
  'safety/unblock': [MEMBERS, (s) => ({ organiserId: s.bystander.id })],
  'support/send': [HOLDER, (s) => ({ ...newMessage(s), imagePath: s.thread.lastMessage.imagePath })],
  'support/send (new)': [MEMBERS, (s) => ({ ...newMessage(s), threadId: newId(), eventId: s.publicEvent.id })],
  'support/read': [HOLDER, lastMessage],
  'support/reply': [STAFF, newMessage],
  'support/close': [STAFF, lastMessage],
  'account/delete-preview': [ACCOUNTS],
  'account/delete': [ACCOUNTS],

  'staff/feature': [STAFF, (s) => ({ eventId: s.publicEvent.id, featured: true })],
  'staff/decide-reports': [STAFF, (s) => ({ ...eventId(s), outcome: 'dismissed', readUpTo: new Date().toJSON() })],
  'staff/decide-verification': [STAFF, (s) => ({ verificationId: s.verification.id, outcome: 'rejected', reason })],
  'staff/correct-birth-date': [STAFF, (s) => ({ userId: s.holder.id, birthDate: '1980-01-01' })],
  'staff/suspend-event': [STAFF, (s) => ({ ...eventId(s), reason, reportsReadUpTo: new Date().toJSON() })],
  'staff/restore-event': [STAFF, (s) => ({ eventId: s.suspendedEvent.id, reason })],
  'staff/cancel-event': [STAFF, (s) => ({ eventId: s.suspendedEvent.id, reason })],
  'staff/suspend-user': [STAFF, (s) => ({ userId: s.holder.id, reason })],
  'staff/restore-user': [STAFF, (s) => ({ userId: s.suspended.id, reason })],
  'staff/retry-transfer': [STAFF, (s) => ({ transferId: s.refund.id })],
  'jobs/run': [NOBODY],
  'jobs/drain': [NOBODY],
};
