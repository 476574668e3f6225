import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EventStrip } from '../../components/events/EventStrip';
import { IdentityStatus } from '../../components/safety/IdentityStatus';
import { PictureSlot } from '../../components/safety/PictureSlot';
import { Button } from '../../components/ui/Button';
import { IconRow } from '../../components/ui/IconRow';
import { Column } from '../../components/ui/Layout';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useLeaveGuard } from '../../lib/feedback/useLeaveGuard';
import { useAwaitedEvent, useIdentityForm, useVerification } from '../../lib/safety/useVerification';

export default function VerifyIdentityScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.identity' });
  const eventId = route.params?.eventId;
  const verification = useVerification();
  const event = useAwaitedEvent(eventId);
  const form = useIdentityForm(eventId);
  const canSend = ['none', 'rejected'].includes(verification.data?.status);
  const scrollRef = useRef(null);
  useLeaveGuard(canSend && form.unsaved);

  const submit = () => form.submit({ onIncomplete: () => scrollRef.current.scrollToEnd({ animated: false }) });

  function backToEvent() {
    const cameFromIt = eventId && ['Event', 'Invitation'].includes(navigation.getState().routes.at(-2)?.name);
    if (cameFromIt) navigation.goBack();
    else navigation.replace('Event', { eventId: event.id });
  }

  const footer = canSend ? (
    <>
      <ErrorNotice error={form.sending.error} />
      <Button label={t(form.sending.isError ? 'retry' : 'send')} busy={form.sending.isPending} onPress={submit} />
    </>
  ) : (
    event && <Button label={t('backToEvent')} onPress={backToEvent} />
  );

  const why = (
    <Text variant="caps" tone="good">
      {t('forEvent')}
    </Text>
  );
  return (
    <Screen
      title={t('title')}
      footer={footer}
      scrollRef={scrollRef}
      onRefresh={canSend ? undefined : verification.refetch}
    >
      <QueryState query={verification}>
        {({ status, reason }) => (
          <>
            <IdentityStatus status={status} compact={canSend} />
            {status === 'rejected' && <Notice tone="bad" title={t('reason')} message={reason} />}
            {event && <EventStrip event={event} above={why} />}
            {canSend && (
              <>
                <Column gap="m">
                  <IconRow icon={EyeOff} tone="link" title={t('whoSees')} detail={t('whoSeesDetail')} />
                  <IconRow icon={Trash2} tone="link" title={t('whenDeleted')} detail={t('whenDeletedDetail')} />
                </Column>
                <Column gap="m">
                  <PictureSlot {...form.slot('id')} />
                  <PictureSlot {...form.slot('selfie')} />
                </Column>
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
