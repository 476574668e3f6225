import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshConsole } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { sendReply } from '../../lib/support/supportRepository';
import { useMessageDraft } from '../../lib/support/useMessageDraft';
import { useThread } from '../../lib/support/useThreads';
import { Composer } from '../support/Composer';
import { Messages } from '../support/Messages';
import { SubjectStrip } from '../support/SubjectStrip';
import { ThreadTag } from '../support/ThreadTag';
import { Column, Row } from '../ui/Layout';
import { RowGroup } from '../ui/RowGroup';
import { DecisionButton } from './DecisionButton';
import { FilePane, FileState } from './FilePane';
import { PersonRow } from './PersonRow';

async function replyAndRefresh(message) {
  const thread = await sendReply(message);
  refreshConsole();
  return thread;
}

function Thread({ thread: { id, author, subject, status, messages, lastMessage } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff' });
  const { follow, moveOnFrom } = useConsoleNavigation();
  const scrollRef = useRef(null);
  const draft = useMessageDraft(id, replyAndRefresh);
  const about = [author.suspended && t('person.suspended'), author.email, t(`person.reads.${author.language}`)];
  return (
    <FilePane scrollRef={scrollRef} footer={<Composer draft={draft} label={t('reply')} />}>
      <Column gap="s">
        <RowGroup>
          <PersonRow person={author} detail={about.filter(Boolean).join('\n')} />
        </RowGroup>
        {subject && <SubjectStrip subject={subject} onPress={() => follow('events', subject.event.id)} />}
      </Column>
      <Messages asStaff messages={messages} scrollRef={scrollRef} />
      <Row wrap spread>
        <ThreadTag status={status} />
        {status !== 'closed' && (
          <DecisionButton
            small
            name="closeThread"
            input={{ threadId: id, messageId: lastMessage.id }}
            onDecided={() => moveOnFrom('support')}
          />
        )}
      </Row>
    </FilePane>
  );
}

export const ThreadFile = ({ id }) => (
  <FileState query={useThread(id)}>{(thread) => <Thread thread={thread} />}</FileState>
);
