import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStarted } from '../../lib/events/eventState';
import { DEFAULT_RADIUS_KM } from '../../lib/search/criteria';
import { EventShelf } from '../events/EventShelf';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Shelf } from '../ui/Shelf';
import { FEATURED_CARD_WIDTH, FeaturedCard } from './FeaturedCard';
import { HostInvitation } from './HostInvitation';
import { Invitations } from './Invitations';
import { ThemeGrid } from './ThemeGrid';

// A saved Home can be days old.
const stillAhead = (events = []) => events.filter((event) => !hasStarted(event));

function LowerRows({ home: { themes, nearby, ...rows }, onSearch, onChangePlace }) {
  const { t } = useTranslation();
  const word = (key, values) => t(`discovery.home.${key}`, values);
  const seeAll = (criteria) => ({ label: t('common.seeAll'), onPress: () => onSearch(criteria) });
  const widened = (km) =>
    nearby && km !== DEFAULT_RADIUS_KM && word(km ? 'widenedTo' : 'widenedToFrance', { km, from: DEFAULT_RADIUS_KM });
  return (
    <>
      <Invitations />
      <ThemeGrid themes={themes} />
      {nearby ? (
        <EventShelf
          title={word('nearby')}
          note={widened(nearby.radiusKm)}
          events={stillAhead(nearby.events)}
          action={seeAll({ radiusKm: nearby.radiusKm, ...(!nearby.radiusKm && { sort: 'distance' }) })}
        />
      ) : (
        <RowGroup>
          <LinkRow icon={LocateFixed} title={word('nearby')} detail={word('whereAreYou')} onPress={onChangePlace} />
        </RowGroup>
      )}
      <EventShelf
        title={t('discovery.filters.weekend')}
        note={widened(rows.weekendRadiusKm)}
        events={stillAhead(rows.weekend)}
        action={seeAll({ when: 'weekend', radiusKm: rows.weekendRadiusKm })}
      />
      <HostInvitation />
    </>
  );
}

export function HomeRows(props) {
  const { t } = useTranslation();
  const featured = stillAhead(props.home.featured);
  // The first cards are painted before the thirty below them are built.
  const isPainted = useDeferredValue(true, false);
  return (
    <>
      {featured.length > 0 && (
        <Section title={t('discovery.home.featured')}>
          <Shelf items={isPainted ? featured : featured.slice(0, 3)} cardWidth={FEATURED_CARD_WIDTH} width="grid">
            {(event, width) => <FeaturedCard event={event} width={width} />}
          </Shelf>
        </Section>
      )}
      {isPainted && <LowerRows {...props} />}
    </>
  );
}
