import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/account/useAccount';
import { useFormat } from '../../lib/format/useFormat';
import { explain } from '../../lib/i18n/explain';
import { eventDecisions, hasReportsToDecide } from '../../lib/staff/decisions';
import { useEventFile, useEventReports } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { deviceWall } from '../../supabase/functions/_shared/rules/wallTime';
import { Row } from '../ui/Layout';
import { groupedRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AccountButton } from './AccountButton';
import { DecisionButton } from './DecisionButton';
import { EventReports } from './EventReports';
import { EventSummary } from './EventSummary';
import { Actions, FilePane, FileState } from './FilePane';
import { History } from './History';
import { PersonRow } from './PersonRow';
import { PersonStanding } from './tags';

function Organiser({ person, isMe }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.person' });
  const joined = t('joined', { date: useFormat().day(deviceWall(person.joinedAt), 'date') });
  return (
    <Section title={t('roles.organiser')}>
      <RowGroup>
        <PersonRow person={person} detail={`${joined}\n${t('eventCount', { count: person.publishedEvents })}`} />
        {!isMe && !person.deleted && (
          <Row wrap spread style={groupedRow}>
            <Row wrap gap="xs">
              <PersonStanding person={person} />
            </Row>
            <AccountButton kind="plain" small person={person} />
          </Row>
        )}
      </RowGroup>
    </Section>
  );
}

function Event({ event }) {
  const { t } = useTranslation();
  const { moveOnFrom } = useConsoleNavigation();
  const isMine = useUser().id === event.organiser.id;
  const reported = hasReportsToDecide(event);
  const latestReport = useEventReports(event, 'open').data?.[0];
  // A decision answers the reports on screen, and leaves open any that came in since.
  const readUpTo = reported ? latestReport?.at : undefined;
  const decisions = isMine ? [] : eventDecisions(event);

  const buttonFor = (name, look) => (
    <DecisionButton
      key={name}
      name={name}
      input={{ eventId: event.id, readUpTo, reportsReadUpTo: readUpTo }}
      person={event.organiser}
      disabled={reported && !readUpTo}
      onDecided={() => reported && name !== 'unfeature' && moveOnFrom('reports')}
      {...look}
    />
  );
  const footer = decisions.length > 0 && (
    <Actions>
      {decisions.map((name, index) => buttonFor(name, { main: index > 0 && name === decisions.at(-1) }))}
    </Actions>
  );

  return (
    <FilePane footer={footer}>
      <EventSummary event={event} />
      {isMine && <Notice message={explain('own_case')} />}
      <EventReports event={event} list="open">
        {reported && !decisions.includes('actionReports') && buttonFor('actionReports', { kind: 'plain', small: true })}
      </EventReports>
      <Organiser person={event.organiser} isMe={isMine} />
      {Boolean(event.description) && (
        <Section title={t('staff.event.description')}>
          <Text selectable>{event.description}</Text>
        </Section>
      )}
      <EventReports event={event} list="actioned" />
      <EventReports event={event} list="dismissed" />
      <History of={event} />
    </FilePane>
  );
}

export const EventFile = ({ id }) => (
  <FileState query={useEventFile(id)}>{(event) => <Event event={event} />}</FileState>
);
