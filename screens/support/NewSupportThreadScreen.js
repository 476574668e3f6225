import { randomUUID } from 'expo-crypto';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Attachment } from '../../components/support/Attachment';
import { SubjectField } from '../../components/support/SubjectField';
import { Button } from '../../components/ui/Button';
import { IconRow } from '../../components/ui/IconRow';
import { Mark } from '../../components/ui/Mark';
import { ErrorNotice } from '../../components/ui/Notice';
import { Placeholder, RowBones } from '../../components/ui/Placeholder';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useLeaveGuard } from '../../lib/feedback/useLeaveGuard';
import { explain } from '../../lib/i18n/explain';
import { usePicturePicking } from '../../lib/images/privatePictures';
import { sendMessage } from '../../lib/support/supportRepository';
import { useMessageDraft } from '../../lib/support/useMessageDraft';
import { useSubject } from '../../lib/support/useSubjects';
import { MESSAGE_MAX_LENGTH } from '../../supabase/functions/_shared/rules/support';

export default function NewSupportThreadScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  const [threadId] = useState(() => randomUUID());
  const linked = useSubject(route.params ?? {});
  const [picked, setPicked] = useState();
  const subject = picked === undefined ? linked.data : picked;

  const send = (message) => sendMessage({ ...message, eventId: subject?.event.id, ticketId: subject?.ticket?.id });
  const draft = useMessageDraft(threadId, send);
  const picking = usePicturePicking((picture) => draft.change({ picture }));
  const allowLeaving = useLeaveGuard(Boolean(draft.body.trim() || draft.picture));

  function openThread() {
    allowLeaving();
    navigation.replace('SupportThread', { threadId });
  }

  return (
    <Screen
      title={t('new.title')}
      footer={
        <>
          <ErrorNotice error={draft.sending.error} />
          <Button
            label={t('send')}
            icon={SendHorizontal}
            busy={draft.sending.isPending}
            disabled={linked.isLoading}
            onPress={() => draft.submit({ onSent: openThread })}
          />
        </>
      }
    >
      <IconRow leading={<Mark size={52} />} title={t('new.greeting')} detail={t('new.promise')} />
      {linked.isLoading ? (
        <Placeholder>
          <RowBones rows={1} picture={64} />
        </Placeholder>
      ) : (
        <SubjectField
          subject={subject}
          error={subject === undefined && linked.error && explain(linked.error)}
          onChange={setPicked}
        />
      )}
      <TextField
        multiline
        label={t('message')}
        limit={MESSAGE_MAX_LENGTH}
        error={draft.fault && explain(draft.fault)}
        value={draft.body}
        onChangeText={(body) => draft.change({ body })}
      />
      {draft.picture ? (
        <Attachment draft={draft} />
      ) : (
        <Button kind="outlined" icon={ImagePlus} label={t('addPicture')} onPress={() => picking.mutate()} />
      )}
    </Screen>
  );
}
