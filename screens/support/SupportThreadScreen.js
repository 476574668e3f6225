import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/support/Composer';
import { Messages } from '../../components/support/Messages';
import { SubjectStrip } from '../../components/support/SubjectStrip';
import { ThreadTag } from '../../components/support/ThreadTag';
import { hasUsableData, QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { sendMessage } from '../../lib/support/supportRepository';
import { useMessageDraft } from '../../lib/support/useMessageDraft';
import { useOwnThread } from '../../lib/support/useThreads';

function MessageBar({ threadId }) {
  const { t } = useTranslation();
  return <Composer label={t('support.message')} draft={useMessageDraft(threadId, sendMessage)} />;
}

export default function SupportThreadScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  const { threadId } = route.params;
  const thread = useOwnThread(threadId);
  const scrollRef = useRef(null);
  const openEvent = useOpenEvent();
  const open = ({ event, ticket }) =>
    ticket ? navigation.navigate('Ticket', { orderId: ticket.orderId }) : openEvent(event);
  const loaded = hasUsableData(thread);

  return (
    <Screen
      title={t('title')}
      action={loaded && <ThreadTag status={thread.data.status} icon={null} />}
      scrollRef={scrollRef}
      onRefresh={thread.refetch}
      footer={loaded && <MessageBar key={threadId} threadId={threadId} />}
    >
      <QueryState query={thread}>
        {({ subject, messages, status }) => (
          <>
            {subject && <SubjectStrip subject={subject} onPress={() => open(subject)} />}
            <Messages messages={messages} scrollRef={scrollRef} />
            {status !== 'answered' && (
              <Text variant="label" tone="secondary" centred>
                {t(`next.${status}`)}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
