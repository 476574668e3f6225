import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/events/EventRow';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { IconRow } from '../../components/ui/IconRow';
import { Screen } from '../../components/ui/Screen';
import { useProfileQuery } from '../../lib/account/useAccount';
import { useRefetchOnFocus } from '../../lib/cache/useRefetchOnFocus';
import { isOn, upcomingThenPast } from '../../lib/events/eventState';
import { setFavourite, useStillSaved } from '../../lib/favourites/hearts';
import { useFavourites } from '../../lib/favourites/storedFavourites';

function Withdrawn({ eventId }) {
  const { t } = useTranslation();
  return (
    <Card padding="s">
      <IconRow
        icon={EyeOff}
        tone="secondary"
        title={t('cards.status.withdrawn')}
        detail={t('event.favourites.withdrawn')}
      >
        <IconButton
          kind="plain"
          icon={X}
          label={t('event.favourites.forget')}
          onPress={() => setFavourite(eventId, false)}
        />
      </IconRow>
    </Card>
  );
}

const isAhead = ({ event }) => Boolean(event) && isOn(event);

export default function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const favourites = useFavourites();
  // The account says which hearts are lit, those of another device included.
  useRefetchOnFocus(useProfileQuery());
  const saved = useStillSaved(favourites.data).map(({ eventId, event }) => ({ id: eventId, event }));
  return (
    <Screen title={t('common.tabs.Favourites')} leave={null} scroll={false} width="grid">
      <CardList
        query={favourites}
        items={upcomingThenPast(saved, isAhead)}
        headingOf={(favourite) => !isAhead(favourite) && t('event.favourites.over')}
        renderItem={({ id, event }) => (event ? <EventRow undoable event={event} /> : <Withdrawn eventId={id} />)}
        empty={
          <EmptyState
            title={t('event.favourites.emptyTitle')}
            message={t('event.favourites.emptyMessage')}
            action={{ label: t('common.discover'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
