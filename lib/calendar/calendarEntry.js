import { fullAddress } from '../events/address';
import { eventUrl } from '../sharing/addresses';

/** What a calendar keeps of an event. It links to the event's page: calendars get shared, so never to its token. */
export const calendarEntry = (event) => ({
  title: event.title,
  startDate: new Date(event.startAt),
  endDate: new Date(event.endAt),
  timeZone: event.timeZone,
  location: event.venue ? [event.venue.name, fullAddress(event)].filter(Boolean).join(', ') : event.city,
  notes: event.description ?? '',
  url: eventUrl(event.id),
});
