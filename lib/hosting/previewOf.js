import { draftEvent } from '../../supabase/functions/_shared/rules/eventFields';
import { DAY, dayOf, shiftWall } from '../../supabase/functions/_shared/rules/wallTime';
import { BLANK_EVENT } from './formValues';
import { withStartDay } from './schedule';
import { instantOf, zoneWall } from './zoneClock';

function venueOf({ name, address, point, town }) {
  const { lat, lng } = point ?? town;
  return { name, address, lat, lng, approximate: !point };
}

/** The form as a guest without a ticket would get it from `event_detail`. The host's town and tomorrow fill its gaps. */
export function previewOf(values, host, untitled) {
  const read = (name) => {
    const schema = draftEvent.shape[name];
    return schema.safeParse(values[name]).data ?? schema.parse(BLANK_EVENT[name]);
  };
  const town = values.venue?.town ?? host.town;
  const now = zoneWall(town.timeZone);
  const { start, end } = withStartDay(values, dayOf(values.start ?? shiftWall(now, DAY)), now);
  const showsVenue = values.visibility === 'public' && values.venue?.name;

  return {
    ...values,
    title: values.title.trim() || untitled,
    status: 'published',
    organiser: host,
    localStart: start,
    localEnd: end,
    startAt: instantOf(start, town.timeZone),
    endAt: instantOf(end, town.timeZone),
    timeZone: town.timeZone,
    town,
    city: town.name,
    venue: showsVenue ? venueOf(values.venue) : null,
    priceCents: read('price'),
    capacity: read('capacity'),
    seatsLeft: read('capacity'),
    ageMin: read('ageMin'),
    ageMax: read('ageMax'),
  };
}
