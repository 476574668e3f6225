import { z } from 'zod';
import { CATEGORIES } from './categories.js';
import { lengthOf, typedCount, typedLine, typedParagraphs, typedPrice } from './typedInput.js';
import { DAY, shiftWall } from './wallTime.js';

// The event form and the hosting function both read an event through these schemas, exactly as it was typed.
// What depends on the clock, the commune or the tickets is judged in SQL, by save_event.

export const EVENT_LIMITS = {
  title: { min: 3, max: 80 },
  description: 2000,
  venueName: 80,
  address: 200,
  capacity: { min: 1, max: 5000 },
  priceCents: { min: 100, max: 50_000 },
  age: { min: 18, max: 99 },
  days: 90,
};

const anyWallTime = z.iso.datetime({ local: true, precision: -1, error: 'date_invalid', abort: true });
const wallTime = anyWallTime.regex(/^20.*\d$/, 'date_invalid');
const ageOr = (unstated) => typedCount(EVENT_LIMITS.age, 'age_range').transform((age) => age ?? unstated);
const orNull = (schema) => schema.nullable().prefault(null);

const venue = z.object(
  {
    town: z.object({ code: z.string().max(5) }),
    name: typedLine(EVENT_LIMITS.venueName, 'venue_name_length').prefault(''),
    address: typedLine(EVENT_LIMITS.address, 'address_length').prefault(''),
    point: orNull(z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })),
  },
  'venue_required',
);

const fields = {
  title: typedLine(EVENT_LIMITS.title.max, 'title_length').prefault(''),
  description: typedParagraphs(EVENT_LIMITS.description, 'description_length').prefault(''),
  themeId: orNull(z.guid()),
  category: orNull(z.enum(CATEGORIES)),
  visibility: z.enum(['public', 'private']),
  start: orNull(wallTime),
  end: orNull(wallTime),
  venue: orNull(venue),
  capacity: typedCount(EVENT_LIMITS.capacity, 'capacity_range').prefault(''),
  price: typedPrice(EVENT_LIMITS.priceCents).prefault(''),
  ageMin: ageOr(EVENT_LIMITS.age.min).prefault(''),
  ageMax: ageOr(EVENT_LIMITS.age.max).prefault(''),
  verifiedOnly: z.boolean().prefault(false),
  coverPath: orNull(z.string().regex(/^[0-9a-f-]{36}\/[0-9a-f-]{36}\.jpg$/)),
  poster: orNull(z.string().regex(/^[a-z]{1,20}-[1-6]$/)),
};

/** A rule between two fields, checked as soon as both are sound, so that the form shows every fault at once. */
function between(first, second, holds, message) {
  const concerns = ({ path }) => !path?.length || [first, second].includes(path[0]);
  return z.refine((event) => holds(event[first], event[second]), {
    path: [second],
    message,
    when: ({ issues }) => !issues.some(concerns),
  });
}

const agesInOrder = between('ageMin', 'ageMax', (min, max) => min <= max, 'ages_out_of_order');
const filled = (schema, message) => schema.refine(Boolean, message);

export const draftEvent = z.object(fields).check(agesInOrder);

export const completeEvent = z
  .object({
    ...fields,
    title: fields.title.refine((title) => lengthOf(title) >= EVENT_LIMITS.title.min, 'title_length'),
    themeId: filled(fields.themeId, 'theme_required'),
    category: filled(fields.category, 'category_required'),
    start: filled(fields.start, 'date_required'),
    end: filled(fields.end, 'date_required'),
    venue: venue.extend({
      name: filled(venue.shape.name, 'venue_name_required'),
      address: filled(venue.shape.address, 'address_required'),
    }),
    capacity: filled(fields.capacity, 'capacity_range'),
    // The organiser's consent to a new date or place being announced, with the right to a refund that it opens.
    tellHolders: z.boolean().prefault(false),
  })
  .check(
    agesInOrder,
    between('start', 'end', (start, end) => end > start, 'end_before_start'),
    between('start', 'end', (start, end) => end <= shiftWall(start, EVENT_LIMITS.days * DAY), 'event_too_long'),
  );
