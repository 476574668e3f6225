import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { hasFewSeats, hasStarted, statusOf } from '../../lib/events/eventState';
import { Tag } from '../ui/Tag';

const STATUS_TONES = { published: 'good', cancelled: 'bad', suspended: 'bad' };

export function StatusTag({ event }) {
  const { t } = useTranslation();
  const status = statusOf(event);
  return <Tag tone={STATUS_TONES[status]} label={t(`cards.status.${status}`)} />;
}

export function PrivateTag({ event }) {
  const { t } = useTranslation();
  return event.visibility === 'private' && <Tag tone="link" icon={Lock} label={t('cards.private')} />;
}

function AvailabilityTag({ event }) {
  const { t } = useTranslation();
  if (statusOf(event) !== 'published') return <StatusTag event={event} />;
  if (hasStarted(event)) return <Tag label={t('cards.started')} />;
  if (event.seatsLeft === 0) return <Tag tone="bad" label={t('cards.soldOut')} />;
  return (
    <>
      {hasFewSeats(event) && <Tag tone="waiting" label={t('cards.fewSeats', { count: event.seatsLeft })} />}
      {event.verifiedOnly && (
        <Tag tone="good" icon={ShieldCheck} label={t('cards.verifiedGuests')} wordless={hasFewSeats(event)} />
      )}
    </>
  );
}

/** Only the tags that apply to a guest, for a wrapping Row. */
export const EventTags = ({ event }) => (
  <>
    <PrivateTag event={event} />
    <AvailabilityTag event={event} />
  </>
);
