import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceSheet } from '../../components/discovery/PlaceSheet';
import { ThemeHeader } from '../../components/discovery/ThemeHeader';
import { useBannerScroll } from '../../components/events/Banner';
import { EventList } from '../../components/events/EventList';
import { EmptyState } from '../../components/ui/EmptyState';
import { OverlayBar } from '../../components/ui/OverlayBar';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { hasStarted } from '../../lib/events/eventState';
import { useThemes } from '../../lib/events/useThemes';
import { useFormat } from '../../lib/format/useFormat';
import { chooseMyPlace, useMyPlace } from '../../lib/location/usePlace';
import { BLANK_SEARCH } from '../../lib/search/criteria';
import { useFilterWords } from '../../lib/search/useFilterWords';
import { useResults } from '../../lib/search/useResults';
import { useRequest } from '../../lib/search/useSearch';
import NotFoundScreen from '../NotFoundScreen';

const NEAR_KM = 50;

function ThemeEvents({ theme, onLeave }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useFilterWords();
  const place = useMyPlace();
  const [wantsNear, setWantsNear] = useState(false);
  const [pickingPlace, setPickingPlace] = useState(false);
  const { pastBanner, onScroll } = useBannerScroll();
  const name = format.themeName(theme);
  const near = wantsNear && Boolean(place);
  const search = { ...BLANK_SEARCH, themeId: theme.id, ...(near && { place, radiusKm: NEAR_KM }) };
  const results = useResults(useRequest(search));

  function showNear(wanted) {
    setWantsNear(wanted);
    setPickingPlace(wanted && !place);
  }

  const wayOut = near
    ? { label: t('discovery.theme.seeAllFrance'), onPress: () => setWantsNear(false) }
    : { label: t('discovery.theme.seeOthers'), onPress: onLeave };
  return (
    <Screen bleed header={false} scroll={false} title={name} overlay={<OverlayBar solid={pastBanner} title={name} />}>
      <EventList
        width="column"
        query={results}
        onScroll={onScroll}
        headingOf={(event) => (hasStarted(event) ? t('cards.started') : format.dayHeading(event.localStart))}
        header={
          <ThemeHeader
            theme={theme}
            total={results.data?.total}
            near={near}
            nearNote={near && describe('radius', search)}
            onNear={showNear}
          />
        }
        empty={<EmptyState title={t(near ? 'discovery.theme.noneNear' : 'discovery.theme.none')} action={wayOut} />}
      />
      <PlaceSheet visible={pickingPlace} onPick={chooseMyPlace} onClose={() => setPickingPlace(false)} />
    </Screen>
  );
}

export default function ThemeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const themes = useThemes();
  const theme = themes.data?.find(({ slug }) => slug === route.params.slug);
  if (theme) return <ThemeEvents theme={theme} onLeave={() => navigation.popTo('Home')} />;
  if (themes.data) return <NotFoundScreen />;
  return (
    <Screen title={t('discovery.filters.theme')}>
      <QueryState query={themes} />
    </Screen>
  );
}
