import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { MESSAGE_MAX_LENGTH } from '../../supabase/functions/_shared/rules/support';
import { queryClient } from '../cache/queryClient';
import { showThread } from './useThreads';

const draftKey = (threadId) => ['messageDraft', threadId];

function faultOf({ body, picture }) {
  if ([...body.trim()].length > MESSAGE_MAX_LENGTH) return 'message_too_long';
  return body.trim() || picture ? null : 'message_empty';
}

/** What was added while `sent` was on its way. */
const remainderOf = (draft, sent) => ({
  body: draft.body.startsWith(sent.body) ? draft.body.slice(sent.body.length).trimStart() : draft.body,
  picture: draft.picture === sent.picture ? null : draft.picture,
  messageId: randomUUID(),
});

/** A message being written, which outlives a failed send and a visit elsewhere. `send` resolves to the thread. */
export function useMessageDraft(threadId, send) {
  const [draft, setDraft] = useState(() => queryClient.getQueryData(draftKey(threadId)) ?? { body: '', picture: null });
  const [fault, setFault] = useState(null);
  const sending = useMutation({
    mutationFn: (message) => send({ ...message, threadId }),
    onSuccess(thread, sent) {
      queryClient.removeQueries({ queryKey: draftKey(threadId) });
      setDraft((current) => remainderOf(current, sent));
      return showThread(thread);
    },
  });

  useEffect(() => void queryClient.setQueryData(draftKey(threadId), draft), [threadId, draft]);

  return {
    ...draft,
    fault,
    sending,
    // The server stores an id once, so a plain retry keeps its id and an edit takes a new one.
    change(fields) {
      setFault(null);
      setDraft((current) => ({ ...current, ...fields, messageId: randomUUID() }));
    },
    submit({ onSent } = {}) {
      setFault(faultOf(draft));
      if (!faultOf(draft)) sending.mutate(draft, { onSuccess: onSent });
    },
  };
}
