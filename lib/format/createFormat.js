import { localeOf } from '../../supabase/functions/_shared/rules/locales';
import { formatMoney } from '../../supabase/functions/_shared/rules/money';
import {
  clockOf,
  DAY,
  dayOf,
  deviceWall,
  formatDay,
  shiftWall,
  venueWall,
  zoneName,
} from '../../supabase/functions/_shared/rules/wallTime';

const COUNT_CAP = 999;
const EVENING = '18:00';
const DAWN = '06:00';
// Nearer than this, a date without its year cannot be misread.
const HALF_A_YEAR = 182 * DAY;

const isAtNight = (wall) => clockOf(wall) >= EVENING || clockOf(wall) < DAWN;
const eveningOf = (wall) => dayOf(clockOf(wall) < DAWN ? shiftWall(wall, -DAY) : wall);

const joined = (...parts) => parts.filter(Boolean).join(' · ');
const cappedCount = (count) => (count > COUNT_CAP ? `${COUNT_CAP}+` : String(count));

/** How money, dates and distances read in one language. An event's times are those of its own town. */
export function createFormat(t, language) {
  const decimal = new Intl.NumberFormat(localeOf(language), { maximumFractionDigits: 1 });

  function distance(km) {
    if (km < 0.95) return `${Math.max(1, Math.round(km * 10)) * 100}\u00a0m`;
    return `${decimal.format(km < 10 ? km : Math.round(km))}\u00a0km`;
  }

  function nearDay(wall, now) {
    const names = { today: 0, tomorrow: DAY, yesterday: -DAY };
    return Object.keys(names).find((name) => dayOf(shiftWall(now, names[name])) === dayOf(wall));
  }

  function calendarDay(wall, now, style) {
    const isFar = wall > shiftWall(now, HALF_A_YEAR) || wall < shiftWall(now, -HALF_A_YEAR);
    return formatDay(wall, language, isFar ? `${style}WithYear` : style);
  }

  function friendlyDay(wall, now) {
    const near = nearDay(wall, now);
    return near ? t(`common.${near}`) : calendarDay(wall, now, 'short');
  }

  const foreignZone = (event) => deviceWall(event.startAt) !== event.localStart && zoneName(event.timeZone, language);

  function startLine(event, day) {
    const zone = foreignZone(event);
    return joined(day, clockOf(event.localStart)) + (zone ? ` (${zone})` : '');
  }

  return {
    money: (cents) => formatMoney(cents, language),
    price: (cents) => (cents === 0 ? t('common.free') : formatMoney(cents, language)),
    number: (value) => decimal.format(value),
    cappedCount,
    eventCount: (count) => t('discovery.events', { count, shown: cappedCount(count) }),
    themeName: (theme) => (language === 'fr' ? theme.name : theme.nameEn),
    day: (wall, style) => formatDay(wall, language, style),
    distance,

    /** "Lyon · 1,4 km", or the town alone in a list that has no centre. */
    place: ({ city, distanceKm }) => joined(city, Number.isFinite(distanceKm) && distance(distanceKm)),

    /** "sam. 16 janv. · 19:30", naming the zone when it is not the phone's. */
    start: (event) => startLine(event, calendarDay(event.localStart, venueWall(event), 'short')),

    /** The same, with "Tonight" or "Tomorrow" where they apply. */
    friendlyStart(event) {
      const now = venueWall(event);
      const isTonight = isAtNight(event.localStart) && eveningOf(event.localStart) === eveningOf(now);
      return startLine(event, isTonight ? t('common.tonight') : friendlyDay(event.localStart, now));
    },

    /** "Until 05:00". A night that ends by dawn is one night; anything longer names its last day. */
    end(event) {
      const isOneNight = event.localEnd <= shiftWall(`${dayOf(event.localStart)}T${DAWN}`, DAY);
      const time = clockOf(event.localEnd);
      if (isOneNight) return t('common.untilTime', { time });
      return t('common.untilDay', { day: joined(calendarDay(event.localEnd, venueWall(event), 'short'), time) });
    },

    /** "Tomorrow · Friday 8 January", for a list's headings. */
    dayHeading(wall, now = deviceWall()) {
      const near = nearDay(wall, now);
      return joined(near && t(`common.${near}`), calendarDay(wall, now, 'long'));
    },

    /** Today's time, or another day's name: "18:06", "Yesterday". */
    briefMoment(instant) {
      const [wall, now] = [deviceWall(instant), deviceWall()];
      return dayOf(wall) === dayOf(now) ? clockOf(wall) : friendlyDay(wall, now);
    },

    /** An instant by the phone's own clock: "Yesterday · 18:06". */
    moment: (instant) => joined(friendlyDay(deviceWall(instant), deviceWall()), clockOf(deviceWall(instant))),
  };
}
