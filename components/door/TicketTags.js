import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { checkInLine } from '../../lib/door/wording';
import { clockOf } from '../../supabase/functions/_shared/rules/wallTime';
import { Tag } from '../ui/Tag';

export function VerifiedTag({ holder }) {
  const { t } = useTranslation();
  return holder.verified ? <Tag icon={ShieldCheck} tone="good" label={t('door.ticket.verified')} /> : null;
}

/** `brief` keeps only the time of an arrival, to fit in a row. */
export function StatusTag({ ticket, brief }) {
  const { t } = useTranslation();
  if (ticket.status === 'used') {
    return <Tag icon={Check} tone="good" label={brief ? clockOf(ticket.localCheckIn) : checkInLine(ticket)} />;
  }
  return <Tag tone={ticket.status === 'valid' ? 'waiting' : 'secondary'} label={t(`door.ticket.${ticket.status}`)} />;
}
