import { useScrollToTop } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStarted } from '../../lib/events/eventState';
import { placeOfTown } from '../../lib/location/places';
import { DEFAULT_RADIUS_KM, isBlank, sortInForce } from '../../lib/search/criteria';
import { searchId } from '../../lib/search/searchParams';
import { changeSearch } from '../../lib/search/useSearch';
import { EventList } from '../events/EventList';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { NoResults } from './NoResults';
import { PastSearches } from './PastSearches';

function SearchAround({ town }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <LinkRow
        icon={MapPin}
        tone="link"
        title={t('discovery.search.around', { town: town.name })}
        detail={`${town.department} (${town.departmentCode}) · ${DEFAULT_RADIUS_KM}\u00a0km`}
        onPress={() => changeSearch({ text: '', place: placeOfTown(town), radiusKm: DEFAULT_RADIUS_KM })}
      />
    </RowGroup>
  );
}

export function ResultList({ search, results }) {
  const { t } = useTranslation();
  const list = useRef(null);
  useScrollToTop(list);
  const asked = searchId({ ...search, text: search.text.trim() });
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const { events = [], town } = results.data ?? {};
  const startedLead = sortInForce(search) === 'date' && events.length > 0 && hasStarted(events[0]);

  function headingOf(event) {
    if (event.nearMatch) return t('discovery.search.nearMatches');
    return startedLead && t(hasStarted(event) ? 'cards.started' : 'discovery.search.upcoming');
  }

  return (
    <EventList
      ref={list}
      query={results}
      headingOf={headingOf}
      header={isBlank(search) ? <PastSearches /> : town && <SearchAround town={town} />}
      empty={!results.isPlaceholderData && <NoResults search={search} />}
    />
  );
}
