import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { useMySubjects } from '../../lib/support/useSubjects';
import { EventCover } from '../events/EventCover';
import { Field } from '../ui/Field';
import { LinkRow } from '../ui/LinkRow';
import { PickerField } from '../ui/PickerField';
import { RowBones } from '../ui/Placeholder';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SubjectStrip } from './SubjectStrip';

const GROUPS = ['tickets', 'hosted', 'saved'];

function Subjects({ groups, onPick }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support.subject' });
  const format = useFormat();
  const filled = GROUPS.filter((name) => groups[name].length > 0);
  if (filled.length === 0) return <Text tone="secondary">{t('nothing')}</Text>;
  return filled.map((name) => (
    <RowGroup key={name} title={t(name)}>
      {groups[name].map((subject) => (
        <LinkRow
          key={(subject.ticket ?? subject.event).id}
          leading={<EventCover event={subject.event} square={44} />}
          title={subject.event.title}
          detail={format.start(subject.event)}
          arrow={null}
          onPress={() => onPick(subject)}
        />
      ))}
    </RowGroup>
  ));
}

const MySubjects = ({ onPick }) => (
  <QueryState query={useMySubjects()} placeholder={<RowBones rows={3} picture={44} />}>
    {(groups) => <Subjects groups={groups} onPick={onPick} />}
  </QueryState>
);

/** Links a new conversation to a ticket or an event; a null subject is a general question. */
export function SubjectField({ subject, error, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  const [picking, setPicking] = useState(false);
  const label = t('subject.label');

  function pick(picked) {
    onChange(picked);
    setPicking(false);
  }

  return (
    <>
      {subject ? (
        <Field label={label}>
          <SubjectStrip subject={subject} arrow={ChevronDown} onPress={() => setPicking(true)} />
        </Field>
      ) : (
        <PickerField
          label={label}
          hint={t('subject.hint')}
          error={error}
          value={t('general')}
          onPress={() => setPicking(true)}
        />
      )}
      <Sheet title={label} visible={picking} onClose={() => setPicking(false)}>
        <RowGroup>
          <LinkRow icon={MessagesSquare} title={t('general')} arrow={null} onPress={() => pick(null)} />
        </RowGroup>
        <MySubjects onPick={pick} />
      </Sheet>
    </>
  );
}
