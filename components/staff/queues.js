import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import {
  DecisionCard,
  EventCard,
  PersonCard,
  ReportedCard,
  SupportCard,
  TransferCard,
  VerificationCard,
} from './cards';
import { EventFile } from './EventFile';
import { PersonFile } from './PersonFile';
import { ThreadFile } from './ThreadFile';
import { TransferFile } from './TransferFile';
import { VerificationFile } from './VerificationFile';

/**
 * Each queue draws its items with `Item` and opens one in `File`. `count` names its figure in `staff_counts`, and
 * `lists` gives each of its lists with that of its own, if any.
 */
export const QUEUES = {
  reports: {
    icon: Flag,
    count: 'openReports',
    lists: { open: 'openReports', actioned: null, dismissed: null },
    Item: ReportedCard,
    File: EventFile,
  },
  verifications: { icon: IdCard, count: 'pendingVerifications', Item: VerificationCard, File: VerificationFile },
  support: {
    icon: MessagesSquare,
    count: 'openThreads',
    lists: { open: 'openThreads', answered: null, closed: null },
    Item: SupportCard,
    File: ThreadFile,
  },
  transfers: { icon: Banknote, count: 'failingTransfers', Item: TransferCard, File: TransferFile },
  featuring: {
    icon: Sparkles,
    count: 'featuredEvents',
    lists: { featured: 'featuredEvents', candidates: null },
    Item: EventCard,
    File: EventFile,
  },
  events: { icon: CalendarDays, lists: { all: null, suspended: 'suspendedEvents' }, Item: EventCard, File: EventFile },
  people: {
    icon: UsersRound,
    lists: { all: null, suspended: 'suspendedPeople', staff: null },
    Item: PersonCard,
    File: PersonFile,
  },
  log: { icon: ScrollText, Item: DecisionCard },
};

export const QUEUE_GROUPS = {
  waiting: ['reports', 'verifications', 'support', 'transfers'],
  manage: ['featuring', 'events', 'people', 'log'],
};
