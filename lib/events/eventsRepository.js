import { rpc } from '../backend/requests';

export const fetchEvent = (eventId) => rpc('event_detail', { event_id: eventId });

export const fetchOrganiser = (organiserId) => rpc('organiser_page', { organiser_id: organiserId });
