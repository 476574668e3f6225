import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/account/useAccount';
import { useFormat } from '../../lib/format/useFormat';
import { explain } from '../../lib/i18n/explain';
import { nameOf } from '../../lib/staff/nameOf';
import { usePersonFile } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { deviceWall } from '../../supabase/functions/_shared/rules/wallTime';
import { Avatar } from '../ui/Avatar';
import { Figure } from '../ui/Figure';
import { IconRow } from '../ui/IconRow';
import { Column, Row } from '../ui/Layout';
import { groupedRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AccountButton } from './AccountButton';
import { BirthDateRow } from './BirthDateRow';
import { EventCard } from './cards';
import { Actions, FilePane, FileState } from './FilePane';
import { History } from './History';
import { PersonStanding } from './tags';

function Particulars({ person }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.person' });
  const joined = t('joined', { date: useFormat().day(deviceWall(person.joinedAt), 'date') });
  return (
    <RowGroup>
      <IconRow icon={Mail} title={person.email} detail={t(`reads.${person.language}`)} style={groupedRow} />
      <IconRow icon={MapPin} title={person.city} detail={joined} style={groupedRow} />
      <BirthDateRow person={person} />
    </RowGroup>
  );
}

function Person({ person }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.person' });
  const format = useFormat();
  const { follow } = useConsoleNavigation();
  const isMe = useUser().id === person.id;
  const footer = !isMe && !person.deleted && (
    <Actions>
      <AccountButton person={person} main={person.suspended} />
    </Actions>
  );
  return (
    <FilePane footer={footer}>
      <Row gap="l">
        <Avatar person={person} size={72} />
        <Column fill gap="s">
          <Text variant="title" aria-level={2}>
            {nameOf(person)}
          </Text>
          <Row wrap gap="xs">
            <PersonStanding person={person} />
            {person.role === 'organiser' && <Tag tone="link" label={t('roles.organiser')} />}
          </Row>
        </Column>
      </Row>
      {isMe && <Notice message={explain('own_case')} />}
      <Row wrap>
        {['tickets', 'publishedEvents', 'liveEvents'].map((figure) => (
          <Figure key={figure} label={t(figure)} value={format.number(person[figure])} />
        ))}
      </Row>
      {!person.deleted && <Particulars person={person} />}
      {person.latestEvents.length > 0 && (
        <Section title={t('latestEvents')}>
          {person.latestEvents.map((event) => (
            <EventCard key={event.id} item={{ event }} onPress={() => follow('events', event.id)} />
          ))}
        </Section>
      )}
      <History of={person} />
    </FilePane>
  );
}

export const PersonFile = ({ id }) => (
  <FileState query={usePersonFile(id)}>{(person) => <Person person={person} />}</FileState>
);
