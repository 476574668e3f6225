import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../lib/account/useAccount';
import { AppError } from '../../../lib/AppError';
import { splitAddress } from '../../../lib/hosting/splitAddress';
import { useVenueSearch } from '../../../lib/hosting/useVenueSearch';
import { locateVenuePoint } from '../../../lib/location/locateDevice';
import { townLabel } from '../../../lib/towns/townLabel';
import { findTownAt } from '../../../lib/towns/townsRepository';
import { LinkRow } from '../../ui/LinkRow';
import { ErrorNotice } from '../../ui/Notice';
import { RowBones } from '../../ui/Placeholder';
import { QueryState } from '../../ui/QueryState';
import { RowGroup } from '../../ui/RowGroup';
import { SearchInput } from '../../ui/SearchInput';
import { Sheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';

async function locateVenue() {
  const { point, isPrecise } = await locateVenuePoint();
  const town = await findTownAt(point);
  if (!town) throw new AppError('venue_outside_france');
  return isPrecise ? { town, point } : { town };
}

const TownRow = ({ town, street, onPick }) => (
  <LinkRow
    icon={MapPin}
    tone="link"
    title={street ? `${street}, ${town.name}` : town.name}
    detail={`${town.department} (${town.departmentCode})`}
    arrow={null}
    onPress={() => onPick({ town, ...(street && { address: street, point: null }) })}
  />
);

const KnownVenues = ({ title, venues, onPick }) =>
  venues.length > 0 && (
    <RowGroup title={title}>
      {venues.map(({ own, ...venue }) => (
        <LinkRow
          key={`${venue.town.code} ${venue.name} ${venue.address}`}
          icon={own ? House : Building}
          title={venue.name}
          detail={`${venue.address}, ${townLabel(venue.town)}`}
          arrow={null}
          onPress={() => onPick(venue)}
        />
      ))}
    </RowGroup>
  );

function Suggestions({ onPick }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.venue' });
  const { town } = useProfile();
  const recent = useVenueSearch('').data?.venues ?? [];
  const locating = useMutation({ mutationFn: locateVenue });
  return (
    <>
      <RowGroup>
        <LinkRow
          icon={LocateFixed}
          tone="link"
          title={t('here')}
          detail={t('hereDetail')}
          arrow={null}
          onPress={() => locating.mutate(undefined, { onSuccess: (venue) => onPick(venue) })}
        >
          {locating.isPending && <Spinner size={18} />}
        </LinkRow>
        <TownRow town={town} onPick={onPick} />
      </RowGroup>
      <ErrorNotice error={locating.error} />
      <KnownVenues title={t('yours')} venues={recent} onPick={onPick} />
    </>
  );
}

function Matches({ typed, onPick }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.venue' });
  const { street, place } = splitAddress(typed);
  return (
    <QueryState query={useVenueSearch(place)} placeholder={<RowBones rows={3} picture={40} />}>
      {({ venues, towns }) => (
        <>
          <KnownVenues title={t('venues')} venues={venues} onPick={onPick} />
          {towns.length > 0 && (
            <RowGroup title={t('towns')}>
              {towns.map((town) => (
                <TownRow key={town.code} town={town} street={street} onPick={onPick} />
              ))}
            </RowGroup>
          )}
          {venues.length + towns.length === 0 && (
            <Text tone="secondary" centred>
              {t('none')}
            </Text>
          )}
        </>
      )}
    </QueryState>
  );
}

/** `onPick` gets a `town`, and whichever of the venue's `name`, `address` and `point` the choice tells. */
export function VenueSheet({ visible, onPick, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.venue' });
  const [typed, setTyped] = useState('');
  const search = <SearchInput autoFocus label={t('search')} value={typed} onChangeText={setTyped} />;

  function pick(venue) {
    setTyped('');
    onPick(venue);
  }

  return (
    <Sheet tall title={t('question')} visible={visible} onClose={onClose} top={search}>
      {typed.trim() ? <Matches typed={typed} onPick={pick} /> : <Suggestions onPick={pick} />}
    </Sheet>
  );
}
