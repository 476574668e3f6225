import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { i18n } from '../i18n/i18n';
import { BLANK_EVENT, toFormValues } from './formValues';
import { dropForm } from './unsavedForms';

function freshForm(params, source) {
  const values = source ? toFormValues(source, i18n.language) : BLANK_EVENT;
  return {
    // A new event gets its id here, so that a double tap or a retry writes the same one.
    eventId: params.eventId ?? randomUUID(),
    params,
    values: params.copyOf ? { ...values, start: null, end: null } : values,
  };
}

/** The form as it opens: what was left unsaved at the same `params`, else the `source` event, else a blank one. */
export function useOpening(params, source, unsavedForms) {
  const [opening, setOpening] = useState(() => {
    const kept = unsavedForms.find(
      (form) => form.params.eventId === params.eventId && form.params.copyOf === params.copyOf,
    );
    return kept ? { ...kept, restored: true } : freshForm(params, source);
  });

  const startOver = useCallback(() => {
    dropForm(opening.eventId);
    setOpening(freshForm(opening.params, source));
  }, [opening, source]);

  return [opening, startOver];
}
