import { millisBetween } from '../../supabase/functions/_shared/rules/wallTime';

// These only bound the pickers and draw the preview. The instants that are stored come from PostgreSQL.

const DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };

/** What a zone's clocks read at an instant. */
export function zoneWall(timeZone, instant = Date.now()) {
  const reading = new Intl.DateTimeFormat('en-GB', { ...DIGITS, hourCycle: 'h23', timeZone }).format(instant);
  const [day, month, year, hour, minute] = reading.match(/\d+/g);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function instantOf(wall, timeZone) {
  const closer = (instant) => instant + millisBetween(zoneWall(timeZone, instant), wall);
  // The first step can land across a clock change.
  return new Date(closer(closer(Date.parse(`${wall}:00Z`)))).toISOString();
}
