import { EVENT_LIMITS } from '../../supabase/functions/_shared/rules/eventFields';

// The form holds what was typed, and sends it as it is: `eventFields` reads it on both sides.

export const BLANK_EVENT = {
  title: '',
  description: '',
  themeId: null,
  category: null,
  visibility: 'public',
  start: null,
  end: null,
  venue: null,
  capacity: '',
  price: '',
  ageMin: String(EVENT_LIMITS.age.min),
  ageMax: String(EVENT_LIMITS.age.max),
  verifiedOnly: false,
  coverPath: null,
  hasPendingCover: false,
  poster: null,
};

const USUAL_CATEGORIES = {
  drinks: 'party',
  music: 'culture',
  wine: 'dinner',
  dinners: 'dinner',
  arts: 'culture',
  dance: 'party',
  handmade: 'workshop',
  sport: 'sport',
  outdoors: 'outdoor',
  wellbeing: 'workshop',
};

function priceAsTyped(cents, language) {
  if (cents === 0) return '';
  const euros = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return language === 'fr' ? euros.replace('.', ',') : euros;
}

export const toFormValues = (event, language) => ({
  title: event.title,
  description: event.description,
  themeId: event.themeId,
  category: event.category,
  visibility: event.visibility,
  start: event.localStart,
  end: event.localEnd,
  venue: event.venue,
  capacity: String(event.capacity ?? ''),
  price: priceAsTyped(event.priceCents, language),
  ageMin: String(event.ageMin),
  ageMax: String(event.ageMax),
  verifiedOnly: event.verifiedOnly,
  coverPath: event.coverPath,
  hasPendingCover: false,
  poster: event.poster,
});

const usualCategory = (theme) => theme && (USUAL_CATEGORIES[theme.slug] ?? 'other');

/** A new theme brings its first poster, and its usual category unless the organiser chose another. */
export function themeChanges({ category }, previous, theme) {
  if (theme.id === previous?.id) return {};
  const isChosen = category && category !== usualCategory(previous);
  return { themeId: theme.id, poster: `${theme.slug}-1`, category: isChosen ? category : usualCategory(theme) };
}
