import { updateStored, useStored } from '../cache/useStored';
import { reportCrash } from '../crashReports/crashReports';
import { deletePendingCover } from './pendingCovers';

const NAME = 'unsavedEventForms';

const without = (forms, eventId) => (forms ?? []).filter((form) => form.eventId !== eventId);

/**
 * The event forms typed on this device and not yet sent, latest first; undefined while they are read.
 * Each is `{ eventId, values, params }`, where `params` are those of the screen that reopens it.
 */
export function useUnsavedForms() {
  const forms = useStored(NAME);
  return forms === null ? [] : forms;
}

export const keepForm = (form) => updateStored(NAME, (forms) => [form, ...without(forms, form.eventId)]);

export async function dropForm(eventId) {
  await updateStored(NAME, (forms) => without(forms, eventId));
  await deletePendingCover(eventId).catch(reportCrash);
}
