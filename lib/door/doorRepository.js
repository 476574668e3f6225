import { invoke, rpc } from '../backend/requests';

// With a queue waiting, "Not checked" and a safe retry beat a long silence.
const SCAN_PATIENCE_MS = 8000;

export const fetchDoor = (eventId, options) => rpc('door_summary', { event_id: eventId }, options);

export const fetchAttendees = ({ eventId, search, status, after }, options) =>
  rpc('list_attendees', { event_id: eventId, search, status, after }, options);

export const scanTicket = ({ eventId, code, scanId }) =>
  invoke('door/scan', { eventId, code, scanId }, { signal: AbortSignal.timeout(SCAN_PATIENCE_MS) });

export const checkInTicket = (ticketId, scanId) => invoke('door/check-in', { ticketId, scanId });

export const undoCheckIn = (ticketId) => invoke('door/undo', { ticketId });

export const refundTicket = (ticketId, bar) => invoke('orders/refund-ticket', { ticketId, bar });

export const unbarGuest = (ticketId) => invoke('orders/unbar-guest', { ticketId });
