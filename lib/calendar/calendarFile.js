import { createEvent } from 'ics';
import { calendarEntry } from './calendarEntry';

export function calendarFile(event) {
  const { title, startDate, endDate, location, notes, url } = calendarEntry(event);
  const { error, value } = createEvent({
    // Adding it twice then updates the first.
    uid: event.id,
    productId: 'Lampion',
    title,
    description: notes,
    location,
    url,
    start: startDate.getTime(),
    end: endDate.getTime(),
  });
  if (error) throw error;
  return value;
}
