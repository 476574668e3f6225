import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../lib/account/useAccount';
import { useAsMember } from '../../lib/account/useAsMember';
import { fullAddress } from '../../lib/events/address';
import { isOn } from '../../lib/events/eventState';
import { useFormat } from '../../lib/format/useFormat';
import { color } from '../../lib/theme/tokens';
import { townLabel } from '../../lib/towns/townLabel';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { Touchable } from '../ui/Touchable';

const NO_UPPER_AGE = 99;

export function TimeFact({ event, children }) {
  const format = useFormat();
  return (
    <IconRow icon={CalendarDays} title={format.friendlyStart(event)} detail={format.end(event)}>
      {children}
    </IconRow>
  );
}

function SignInForAddress({ town }) {
  const { t } = useTranslation();
  const asMember = useAsMember();
  return (
    <Touchable hitSlop={4} onPress={() => asMember(() => {})}>
      <IconRow icon={MapPin} title={town} detail={t('event.signInForAddress')}>
        <Icon icon={ChevronRight} size={18} tone="secondary" />
      </IconRow>
    </Touchable>
  );
}

/** The address, or the town and what it takes to learn more. `children` show beside an address only. */
export function PlaceFact({ event, children }) {
  const { t } = useTranslation();
  const isMember = Boolean(useProfile());
  const town = event.town ? townLabel({ ...event.town, name: event.city }) : event.city;

  if (event.venue) {
    return (
      <IconRow icon={MapPin} title={event.venue.name || town} detail={fullAddress(event)}>
        {children}
      </IconRow>
    );
  }
  const isPublic = event.visibility === 'public';
  if (!isOn(event) || !event.town || (isPublic && isMember)) return <IconRow icon={MapPin} title={town} />;
  if (isPublic) return <SignInForAddress town={town} />;
  return (
    <Card padding="m" style={styles.locked}>
      <IconRow icon={LockKeyhole} title={t('event.addressHidden', { town })} detail={t('event.addressWithTicket')} />
    </Card>
  );
}

export function AgeFact({ event: { ageMin, ageMax } }) {
  const { t } = useTranslation();
  const title = t(ageMax === NO_UPPER_AGE ? 'event.ageFrom' : 'event.ageRange', { ageMin, ageMax });
  return <IconRow icon={UsersRound} title={title} />;
}

export function VerifiedFact({ event }) {
  const { t } = useTranslation();
  const idStatus = useProfile()?.idStatus;
  if (!event.verifiedOnly) return null;
  const detail = t([`event.verifiedOnly.${idStatus}`, 'event.verifiedOnly.none']);
  return <IconRow icon={ShieldCheck} tone="good" title={t('event.verifiedOnly.title')} detail={detail} />;
}

const styles = StyleSheet.create({ locked: { borderStyle: 'dashed', borderColor: color.outline } });
