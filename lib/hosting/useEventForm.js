import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { completeEvent, draftEvent } from '../../supabase/functions/_shared/rules/eventFields';
import { askToConfirm } from '../feedback/askToConfirm';
import { i18n } from '../i18n/i18n';
import { publishEvent, saveDraft } from './hostingRepository';
import { dropForm, keepForm } from './unsavedForms';
import { useCoverUpload } from './useCoverUpload';
import { forgetHostedEvent, refreshEveryList } from './useHostedEvents';

/** The field beside which each of the server's refusals belongs. */
const REFUSED_FIELDS = {
  image_missing: 'coverPath',
  theme_required: 'themeId',
  start_in_past: 'start',
  start_too_far: 'start',
  start_in_clock_change: 'start',
  end_in_past: 'end',
  end_before_start: 'end',
  end_in_clock_change: 'end',
  town_unknown: 'venue',
  pin_too_far: 'venue.point',
  capacity_below_sold: 'capacity',
  payout_required: 'price',
  must_stay_private: 'visibility',
  age_min_tightened: 'ageMin',
  age_max_tightened: 'ageMax',
  verification_tightened: 'verifiedOnly',
};

/** Resolves to null if the organiser will not have a new date or place announced. */
async function publishWithConsent(form) {
  try {
    return await publishEvent(form);
  } catch (error) {
    if (error.code !== 'holders_must_be_told') throw error;
    const agreed = await askToConfirm(i18n.t('hosting.questions.tellHolders', { returnObjects: true }));
    return agreed ? publishEvent({ ...form, tellHolders: true }) : null;
  }
}

const INTENTS = {
  draft: { resolver: zodResolver(draftEvent), send: saveDraft },
  publish: { resolver: zodResolver(completeEvent), send: publishWithConsent },
};

export function changeFields(form, changes) {
  for (const [name, value] of Object.entries(changes)) form.setValue(name, value, { shouldDirty: true });
  form.trigger(Object.keys(changes));
}

/**
 * The event form's state, copied to the device at each change until the server has it.
 * `submit` ends in `onSaved()`, in `onFaults(names, refusal?)` with the errors beside their fields, or in `failure`.
 */
export function useEventForm({ eventId, params, values, restored }) {
  // A blank field is no fault until the organiser tries to publish.
  const lastIntent = useRef('draft');
  const form = useForm({
    defaultValues: values,
    mode: 'onTouched',
    shouldFocusError: false,
    resolver: (...input) => INTENTS[lastIntent.current].resolver(...input),
  });
  const cover = useCoverUpload({
    eventId,
    shouldResumeUpload: values.hasPendingCover,
    onChange: (changes) => changeFields(form, changes),
  });

  const { subscribe } = form;
  useEffect(() => {
    const initialJson = JSON.stringify(values);
    let previousJson = initialJson;
    // Also called on blur and on validation, when no value has changed.
    function persistValues(state) {
      const currentJson = JSON.stringify(state.values);
      if (currentJson === previousJson) return;
      previousJson = currentJson;
      if (currentJson === initialJson && !restored) dropForm(eventId);
      else keepForm({ eventId, params, values: JSON.parse(currentJson) });
    }
    return subscribe({ formState: { values: true }, callback: persistValues });
  }, [subscribe, eventId, params, values, restored]);

  const saving = useMutation({
    async mutationFn(intent) {
      await cover.waitForUpload();
      return INTENTS[intent].send({ ...form.getValues(), eventId });
    },
    async onSuccess(saved) {
      if (!saved) return;
      await dropForm(eventId);
      refreshEveryList();
      forgetHostedEvent(eventId);
    },
  });

  function submit(intent, { onSaved, onFaults }) {
    function showRefusal({ code }) {
      const name = REFUSED_FIELDS[code];
      if (!name) return;
      form.setError(name, { message: code });
      onFaults([name.split('.')[0]], code);
    }

    lastIntent.current = intent;
    return form.handleSubmit(
      () => saving.mutate(intent, { onSuccess: (saved) => saved && onSaved(), onError: showRefusal }),
      (errors) => onFaults(Object.keys(errors)),
    )();
  }

  return {
    form,
    cover,
    submit,
    busyWith: saving.isPending ? saving.variables : null,
    failure: REFUSED_FIELDS[saving.error?.code] ? null : saving.error,
  };
}
