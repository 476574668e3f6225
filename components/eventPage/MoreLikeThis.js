import { useTranslation } from 'react-i18next';
import { useResults } from '../../lib/search/useResults';
import { EventShelf } from '../events/EventShelf';

const SHOWN = 6;

/** The nearest events of the same theme that can still be booked. */
export function MoreLikeThis({ event: { id, themeId, town } }) {
  const { t } = useTranslation();
  const request = { lat: town.lat, lng: town.lng, filters: { themeId, bookable: true, sort: 'distance' } };
  const events = (useResults(request, { meta: {} }).data?.events ?? [])
    .filter((other) => other.id !== id)
    .slice(0, SHOWN)
    // A card's distance reads as from oneself.
    .map(({ distanceKm, ...other }) => other);
  return <EventShelf title={t('event.moreLikeThis')} events={events} width="column" />;
}
