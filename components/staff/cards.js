import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { nameOf } from '../../lib/staff/nameOf';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { EventCover } from '../events/EventCover';
import { ThreadTag } from '../support/ThreadTag';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { SummaryCard } from '../ui/SummaryCard';
import { Tag } from '../ui/Tag';
import { DecisionRow } from './History';
import { EventStanding, FlagTag, PersonStanding, ReasonTag } from './tags';

// How each queue draws one of its items. The other props are those of a Card.

const AboutEvent = ({ event, ...card }) => (
  <SummaryCard leading={<EventCover event={event} square={72} />} title={event.title} {...card} />
);

const AboutPerson = ({ person, ...card }) => (
  <SummaryCard leading={<Avatar person={person} size={48} />} title={nameOf(person)} {...card} />
);

export function EventCard({ item: { event }, ...card }) {
  const format = useFormat();
  return (
    <AboutEvent event={event} detail={`${format.friendlyStart(event)} · ${event.city}`} {...card}>
      <EventStanding event={event} />
    </AboutEvent>
  );
}

export function ReportedCard({ item: { event, reports, flagged, mainReason, at }, ...card }) {
  const { t } = useTranslation();
  return (
    <AboutEvent
      event={event}
      detail={`${event.city} · ${t('staff.reports.count', { count: reports })}`}
      at={at}
      {...card}
    >
      {flagged && <FlagTag />}
      <ReasonTag reason={mainReason} />
    </AboutEvent>
  );
}

export const PersonCard = ({ item: { person }, ...card }) => (
  <AboutPerson person={person} detail={person.email} {...card}>
    <PersonStanding person={person} />
  </AboutPerson>
);

export const VerificationCard = (card) => <PersonCard at={card.item.at} {...card} />;

export function SupportCard({ item: { author, lastMessage, status, updatedAt }, ...card }) {
  const { t } = useTranslation();
  return (
    <AboutPerson person={author} detail={lastMessage.body || t('support.picture')} at={updatedAt} {...card}>
      <ThreadTag status={status} />
    </AboutPerson>
  );
}

export function TransferCard({ item: { kind, amountCents, attempts, event, person, at }, ...card }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.transfer' });
  const title = t(kind, { amount: useFormat().money(amountCents) });
  return (
    <AboutEvent event={event} title={title} detail={`${nameOf(person)} · ${event.title}`} at={at} {...card}>
      <Tag tone="bad" label={t('attempts', { count: attempts })} />
    </AboutEvent>
  );
}

/** The log has no files of its own: a decision leads to its event, or else to its person. */
export function DecisionCard({ item: decision }) {
  const { follow } = useConsoleNavigation();
  const { event, person } = decision;
  return (
    <Card padding={null} onPress={() => (event ? follow('events', event.id) : follow('people', person.id))}>
      <DecisionRow decision={decision} />
    </Card>
  );
}
