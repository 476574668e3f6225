import fc from 'fast-check';
import { completeEvent, draftEvent } from '../../supabase/functions/_shared/rules/eventFields';
import errors from '../i18n/en/errors';
import { BLANK_EVENT, themeChanges, toFormValues } from './formValues';

const MUSIC = { id: 'm', slug: 'music' };
const DINNERS = { id: 'd', slug: 'dinners' };

test('a blank form is a sound draft, and everything it lacks to be published has words', () => {
  expect(draftEvent.safeParse(BLANK_EVENT).success).toBe(true);
  const codes = completeEvent.safeParse(BLANK_EVENT).error.issues.map(({ message }) => message);
  expect(codes).toContain('venue_required');
  expect(codes.filter((code) => !errors[code])).toEqual([]);
});

test('a price is unchanged by opening the form and saving again', () => {
  const prices = fc.oneof(fc.constant(0), fc.integer({ min: 100, max: 50_000 }));
  fc.assert(
    fc.property(prices, fc.constantFrom('fr', 'en'), (priceCents, language) => {
      expect(draftEvent.shape.price.parse(toFormValues({ priceCents }, language).price)).toBe(priceCents);
    }),
  );
});

test('a theme suggests a category, but never replaces one that the organiser chose', () => {
  expect(themeChanges(BLANK_EVENT, undefined, MUSIC)).toEqual({ themeId: 'm', poster: 'music-1', category: 'culture' });
  expect(themeChanges({ category: 'culture' }, MUSIC, DINNERS).category).toBe('dinner');
  expect(themeChanges({ category: 'party' }, MUSIC, DINNERS).category).toBe('party');
});

test('picking the same theme again keeps the poster', () => {
  expect(themeChanges({ poster: 'music-4' }, MUSIC, MUSIC)).toEqual({});
});
