import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Euro from 'lucide-react-native/icons/euro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Shapes from 'lucide-react-native/icons/shapes';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { activeFilters, isBlank, loosened } from '../../lib/search/criteria';
import { useFilterWords } from '../../lib/search/useFilterWords';
import { useLoosenings } from '../../lib/search/useResults';
import { changeSearch, startSearch, useRequest } from '../../lib/search/useSearch';
import { HostInvitation } from '../discovery/HostInvitation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const ICONS = {
  dates: CalendarDays,
  radius: MapPin,
  price: Euro,
  age: UsersRound,
  categories: Shapes,
  theme: Palette,
  bookable: Ticket,
  text: Search,
};

const useWords = () => useTranslation(undefined, { keyPrefix: 'discovery.none' }).t;

function Loosening({ search, filter, value, count }) {
  const t = useWords();
  const format = useFormat();
  const describe = useFilterWords();
  const limit = filter === 'price' ? format.money : format.distance;
  return (
    <LinkRow
      icon={ICONS[filter]}
      tone="link"
      title={value === null ? t(`without.${filter}`) : t('upTo', { limit: limit(value) })}
      detail={t('insteadOf', { filter: describe(filter, search) })}
      onPress={() => changeSearch(loosened(filter, value))}
    >
      <Text variant="labelStrong" tone="link">
        {t('results', { count, shown: format.cappedCount(count) })}
      </Text>
    </LinkRow>
  );
}

/** Says which filter to loosen, and how many events that brings. */
export function NoResults({ search }) {
  const t = useWords();
  const options = useLoosenings(useRequest(search)).data?.options ?? [];
  const filtered = activeFilters(search).length > 0;

  if (isBlank(search)) {
    return (
      <EmptyState title={t('yet')}>
        <HostInvitation />
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t(filtered ? 'filtered' : 'text')} message={t(filtered ? 'loosen' : 'rephrase')}>
      {options.length > 0 && (
        <RowGroup>
          {options.map((option) => (
            <Loosening key={option.filter} search={search} {...option} />
          ))}
        </RowGroup>
      )}
      {filtered && (
        <Button
          kind="outlined"
          icon={RotateCcw}
          label={t('reset')}
          onPress={() => startSearch({ text: search.text })}
        />
      )}
    </EmptyState>
  );
}
