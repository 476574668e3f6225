import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { PrivateTag, StatusTag } from '../events/EventTags';
import { IdentityTag } from '../safety/IdentityStatus';
import { Tag } from '../ui/Tag';

export function FlagTag() {
  const { t } = useTranslation();
  return <Tag tone="bad" icon={Flag} label={t('staff.event.flagged')} />;
}

export function ReasonTag({ reason }) {
  const { t } = useTranslation();
  return <Tag tone={reason === 'unsafe' ? 'waiting' : 'secondary'} label={t(`safety.report.reasons.${reason}`)} />;
}

export function EventStanding({ event }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusTag event={event} />
      <PrivateTag event={event} />
      {event.featured && <Tag tone="lantern" icon={Sparkles} label={t('staff.event.featured')} />}
    </>
  );
}

export function PersonStanding({ person }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.person' });
  if (person.deleted) return null;
  return (
    <>
      {person.suspended && <Tag tone="bad" icon={Ban} label={t('suspended')} />}
      {person.role === 'staff' && <Tag tone="link" label={t('roles.staff')} />}
      <IdentityTag status={person.idStatus} />
    </>
  );
}
