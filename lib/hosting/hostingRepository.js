import { invoke, rpc } from '../backend/requests';

export const startHosting = (details) => invoke('hosting/start', details);

export const fetchOnboardingUrl = async (returnTo) => (await invoke('payments/onboard', { returnTo })).url;
export const fetchPayoutStatus = async () => (await invoke('payments/account')).payoutStatus;

export const fetchSummary = () => rpc('hosting_summary');
export const fetchHostedEvents = (section, after) => rpc('hosted_events', { section, after });
export const fetchHostedEvent = (eventId) => rpc('hosted_event', { event_id: eventId });

export const findVenues = (text, options) => invoke('places/venues', { text }, options);

export const saveDraft = (form) => invoke('hosting/save-draft', form);
export const publishEvent = (form) => invoke('hosting/publish', form);
export const deleteDraft = (eventId) => invoke('hosting/delete-draft', { eventId });

export const previewCancellation = (eventId) => invoke('orders/cancel-preview', { eventId });
export const cancelEvent = (eventId) => invoke('orders/cancel-event', { eventId });
