import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { askToConfirm } from '../../../lib/feedback/askToConfirm';
import { useEventForm } from '../../../lib/hosting/useEventForm';
import { useFormExits } from '../../../lib/hosting/useFormExits';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { DeleteDraftButton } from './DeleteDraftButton';
import { FormSections } from './FormSections';
import { PreviewSheet } from './PreviewSheet';
import { RestoredNotice } from './RestoredNotice';
import { SaveButtons } from './SaveButtons';

/** `opening` is the form as it starts (see `useOpening`); `event` is what the server has of it, if anything. */
export const EventEditor = memo(function EventEditor({ opening, event, onStartOver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const sections = useRef(null);
  const [previewing, setPreviewing] = useState(false);
  const { form, cover, submit, busyWith, failure } = useEventForm(opening);
  const hasUnsavedChanges = form.formState.isDirty || opening.restored;
  const exits = useFormExits(opening.eventId, event, hasUnsavedChanges);

  async function onFaults(names, refusal) {
    sections.current.reveal(names);
    if (refusal !== 'payout_required') return;
    if (!(await askToConfirm(t('hosting.questions.bank', { returnObjects: true })))) return;
    form.clearErrors('price');
    navigation.navigate('BecomeOrganiser');
  }

  function onSubmit(intent) {
    Keyboard.dismiss();
    submit(intent, { onSaved: exits[intent], onFaults });
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`hosting.form.titles.${event?.status ?? 'new'}`)}
        leave="close"
        scrollRef={scrollRef}
        action={
          <Button
            kind="plain"
            small
            icon={Eye}
            label={t('hosting.preview.title')}
            onPress={() => setPreviewing(true)}
          />
        }
        footer={
          <>
            <ErrorNotice error={failure} />
            <SaveButtons isLive={event?.status === 'published'} busyWith={busyWith} onSubmit={onSubmit} />
          </>
        }
      >
        <FormSections ref={sections} scrollRef={scrollRef} cover={cover}>
          {opening.restored && <RestoredNotice onStartOver={onStartOver} />}
          {event?.sold > 0 && (
            <Notice
              icon={Ticket}
              title={t('hosting.form.ticketsOut', { count: event.sold })}
              message={t('hosting.form.ticketsOutRules')}
            />
          )}
        </FormSections>
        {event?.status === 'draft' && <DeleteDraftButton eventId={event.id} onDeleted={exits.deleted} />}
      </Screen>
      <PreviewSheet visible={previewing} onClose={() => setPreviewing(false)} />
    </FormProvider>
  );
});
