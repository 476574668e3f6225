import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Cake from 'lucide-react-native/icons/cake';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { authorOf, nameOf } from '../../lib/staff/nameOf';
import { IconRow } from '../ui/IconRow';
import { groupedRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const LOOKS = {
  event_featured: { icon: Sparkles },
  event_unfeatured: { icon: Sparkles, tone: 'secondary' },
  event_suspended: { icon: Ban, tone: 'bad' },
  event_restored: { icon: Undo2, tone: 'good' },
  event_cancelled: { icon: CalendarX, tone: 'bad' },
  reports_actioned: { icon: Flag, tone: 'good' },
  reports_dismissed: { icon: Flag, tone: 'secondary' },
  identity_verified: { icon: IdCard, tone: 'good' },
  identity_rejected: { icon: IdCard, tone: 'bad' },
  birth_date_corrected: { icon: Cake, tone: 'link' },
  user_suspended: { icon: Ban, tone: 'bad' },
  user_restored: { icon: Undo2, tone: 'good' },
  refund_retried: { icon: Banknote, tone: 'link' },
  payout_retried: { icon: Banknote, tone: 'link' },
  thread_closed: { icon: Archive, tone: 'secondary' },
};

/** `withinId` is the event or the person whose file this is, and who needs no naming. */
export function DecisionRow({ decision, withinId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.log' });
  const format = useFormat();
  const { action, event, person, reason, at } = decision;
  const lines = [
    (event ?? person).id !== withinId && (event?.title ?? nameOf(person)),
    reason && t('quoted', { reason }),
    `${authorOf(decision)} · ${format.moment(at)}`,
  ];
  return (
    <IconRow
      {...LOOKS[action]}
      title={t(`actions.${action}`)}
      detail={lines.filter(Boolean).join('\n')}
      style={groupedRow}
    />
  );
}

export function History({ of: { id, decisions } }) {
  const { t } = useTranslation();
  if (decisions.length === 0) return null;
  return (
    <Section title={t('staff.log.history')}>
      <RowGroup>
        {decisions.map((decision) => (
          <DecisionRow key={decision.id} decision={decision} withinId={id} />
        ))}
      </RowGroup>
    </Section>
  );
}
