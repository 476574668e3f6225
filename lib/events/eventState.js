const FEW_SEATS = 10;

/** A cached event may have ended since it was fetched. */
export const statusOf = (event, now = Date.now()) =>
  event.status === 'published' && Date.parse(event.endAt) <= now ? 'ended' : event.status;

export const hasStarted = (event, now = Date.now()) => Date.parse(event.startAt) <= now;

/** A dinner for eight with every seat free is not "nearly full". */
export const hasFewSeats = ({ seatsLeft, capacity }) => seatsLeft > 0 && seatsLeft <= Math.min(FEW_SEATS, capacity / 3);

export const isOn = (event) => statusOf(event) === 'published';

const startOf = ({ event }) => (event ? Date.parse(event.startAt) : 0);

/** Orders things that have an `event`: those ahead, soonest first, then the others, latest first. */
export function upcomingThenPast(items, isAhead) {
  const byDate = [...items].sort((first, second) => startOf(first) - startOf(second));
  return [...byDate.filter(isAhead), ...byDate.filter((item) => !isAhead(item)).reverse()];
}
