import { invoke, rpc } from '../backend/requests';

const QUEUE_CALLS = {
  featuring: 'staff_events',
  reports: 'staff_reports',
  verifications: 'staff_verifications',
  transfers: 'staff_transfers',
  events: 'staff_events',
  people: 'staff_people',
  log: 'staff_log',
};

/** A page of any queue, as `{ items, next }`. */
export async function fetchQueue({ queue, list, search, after }, options) {
  if (queue !== 'support') return rpc(QUEUE_CALLS[queue], { list, search, after }, options);
  const { threads, next } = await rpc('support_queue', { status: list, search, after }, options);
  return { items: threads, next };
}

export const fetchCounts = () => rpc('staff_counts');

export const fetchEventFile = (id) => rpc('staff_event', { event_id: id });
export const fetchPersonFile = (id) => rpc('staff_person', { user_id: id });
export const fetchVerificationFile = (id) => rpc('staff_verification', { verification_id: id });
export const fetchTransferFile = (id) => rpc('staff_transfer', { transfer_id: id });

export const fetchEventReports = ({ eventId, list, after }) =>
  rpc('staff_event_reports', { event_id: eventId, list, after });

export const sendDecision = ({ route, fixed }, input) => invoke(route, { ...fixed, ...input });
