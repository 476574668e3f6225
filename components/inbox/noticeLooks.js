import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';

const CANCELLED = { icon: CalendarX, tone: 'bad' };
const REFUNDED = { icon: Undo2, tone: 'link' };
const SUSPENDED = { icon: CirclePause, tone: 'waiting' };
const RESTORED = { icon: CircleCheck, tone: 'good' };
const PLAIN = { icon: Bell, tone: 'lantern' };

const LOOKS = {
  purchase: { icon: Ticket, tone: 'lantern' },
  event_changed: { icon: CalendarClock, tone: 'waiting' },
  event_cancelled: CANCELLED,
  refund: REFUNDED,
  late_payment_refund: REFUNDED,
  event_suspended: SUSPENDED,
  event_restored: RESTORED,
  sale: { icon: Ticket, tone: 'good' },
  payout: { icon: Landmark, tone: 'good' },
  own_event_featured: { icon: Sparkles, tone: 'lantern' },
  own_event_suspended: SUSPENDED,
  own_event_restored: RESTORED,
  own_event_cancelled: CANCELLED,
  account_suspended: SUSPENDED,
  account_restored: RESTORED,
  id_verified: { icon: ShieldCheck, tone: 'good' },
  id_rejected: { icon: ShieldAlert, tone: 'bad' },
  report_decided: { icon: Flag, tone: 'link' },
  support_reply: { icon: MessagesSquare, tone: 'link' },
};

export const lookOf = (kind) => LOOKS[kind] ?? PLAIN;
