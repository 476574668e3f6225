import { get, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { explain } from '../i18n/explain';
import { changeFields } from './useEventForm';

/** A field of the event form that is picked, not typed: its value, its error in words, and its setter. */
export function useFormField(name) {
  const form = useFormContext();
  const code = get(useFormState({ name }).errors, name)?.message;
  return {
    value: useWatch({ name }),
    error: code && explain(code),
    set: (value) => changeFields(form, { [name]: value }),
  };
}
