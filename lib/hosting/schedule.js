import { clockOf, DAY, dayOf, HOUR, millisBetween, shiftWall } from '../../supabase/functions/_shared/rules/wallTime';

// Each `with…` takes an event's `{ start, end }`, as wall times or null, and returns them after one pick.

const USUAL_START = '19:00';
const USUAL_LENGTH = 3 * HOUR;

const at = (day, clock) => `${day}T${clock}`;

function startingAt({ start, end }, newStart) {
  const length = start && end > start ? millisBetween(start, end) : USUAL_LENGTH;
  return { start: newStart, end: shiftWall(newStart, length) };
}

function suggestedStart(day, now) {
  if (at(day, USUAL_START) > now) return at(day, USUAL_START);
  const nextHour = shiftWall(now.replace(/\d\d$/, '00'), HOUR);
  return dayOf(nextHour) === day ? nextHour : at(day, '23:55');
}

export const withStartDay = (times, day, now) =>
  startingAt(times, times.start ? at(day, clockOf(times.start)) : suggestedStart(day, now));

export const withStartClock = (times, clock) => startingAt(times, at(dayOf(times.start), clock));

export const withEndDay = ({ start, end }, day) => ({ start, end: at(day, clockOf(end ?? start)) });

/** "02:00" for an evening means the next morning. An event of several days keeps its last day. */
export function withEndClock({ start, end }, clock) {
  if (end > shiftWall(start, DAY)) return { start, end: at(dayOf(end), clock) };
  const sameDay = at(dayOf(start), clock);
  return { start, end: sameDay > start ? sameDay : shiftWall(sameDay, DAY) };
}
