import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../feedback/toast';
import { useLeaveGuard } from '../feedback/useLeaveGuard';
import { dropForm } from './unsavedForms';

/**
 * The ways out of the event form: after `draft`, after `publish`, and once `deleted`.
 * Merely closed, a new event waits on the device, while changes to a saved one are given up after a question.
 */
export function useFormExits(eventId, event, unsaved) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.form' });
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(unsaved && Boolean(event), () => dropForm(eventId));

  function leave(message, ...route) {
    allowLeaving();
    navigation.popTo(...route);
    toast(t(message));
  }

  return {
    draft: () => leave('draftSaved', 'Dashboard', { section: 'drafts' }),
    deleted() {
      dropForm(eventId);
      leave('draftDeleted', 'Dashboard', { section: 'drafts' });
    },
    publish() {
      if (event?.status === 'published') return leave('changesSaved', 'ManageEvent', { eventId });
      allowLeaving();
      return navigation.replace('Published', { eventId });
    },
  };
}
