const FEW_SEATS = 10;

/** A cached event may have ended since it was fetched. */
export const statusOf = (event, now = Date.now()) =>
  event.status === 'published' && Date.parse(event.endAt) <= now ? 'ended' : event.status;

export const hasStarted = (event, now = Date.now()) => Date.parse(event.startAt) <= now;

/** A dinner for eight with every seat free is not "nearly full". */
export const hasFewSeats = ({ seatsLeft, capacity }) => seatsLeft > 0 && seatsLeft <= Math.min(FEW_SEATS, capacity / 3);
