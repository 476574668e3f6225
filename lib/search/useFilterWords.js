import { useTranslation } from 'react-i18next';
import { useThemes } from '../events/useThemes';
import { useFormat } from '../format/useFormat';
import { placeName } from '../location/places';

/** `describe(name, search)` says in a few words what one filter asks for. */
export function useFilterWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const themes = useThemes().data;
  const word = (key, values) => t(`discovery.filters.${key}`, values);
  const day = (date) => date && format.day(date, 'dayMonth');

  const describers = {
    dates({ when, from, to }) {
      if (when) return word(when);
      if (from === to) return format.day(from, 'short');
      return word((from && to && 'between') || (from ? 'since' : 'until'), { from: day(from), to: day(to) });
    },
    radius: ({ place, radiusKm }) =>
      `${placeName(place, t)} · ${radiusKm ? format.distance(radiusKm) : t('discovery.allFrance')}`,
    price: ({ maxPriceCents }) =>
      maxPriceCents ? word('atMost', { price: format.money(maxPriceCents) }) : t('common.free'),
    age: ({ ageBand }) => word('ages', { band: word(`bands.${ageBand}`) }),
    categories: ({ categories }) => categories.map((category) => t(`common.categories.${category}`)).join(', '),
    theme({ themeId }) {
      const theme = themes?.find(({ id }) => id === themeId);
      return theme ? format.themeName(theme) : word('theme');
    },
    bookable: () => word('bookableShort'),
    text: ({ text }) => word('quoted', { text: text.trim() }),
  };
  return (name, search) => describers[name](search);
}
