import { hasStarted, isOn, statusOf } from '../events/eventState';

const MAX_PER_ORDER = 10;

/** The error code that says why there is no Buy button, or null. The clock may have moved since the server answered. */
export function whyNotBookable(event) {
  if (!isOn(event)) return `event_${statusOf(event)}`;
  if (hasStarted(event)) return 'sales_closed';
  if (event.bookingRefusal === undefined) return event.seatsLeft === 0 ? 'sold_out' : null;
  return event.bookingRefusal === 'verification_required' ? null : event.bookingRefusal;
}

/** Seats that this person's own unfinished order holds are still theirs to buy. */
export const seatsOpen = ({ seatsLeft, heldSeats = 0 }) => seatsLeft + heldSeats;

export const maxQuantity = (event) => Math.min(MAX_PER_ORDER, seatsOpen(event));
