import { updateStored, useStored } from '../cache/useStored';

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

export const dropForm = (eventId) => updateStored(NAME, (forms) => without(forms, eventId));
