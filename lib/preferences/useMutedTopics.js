import { useMutation } from '@tanstack/react-query';
import { updateProfile } from '../account/accountRepository';
import { showProfile } from '../account/useAccount';
import { toastError } from '../feedback/toast';

/** A switch moves at once, and goes back if its save fails. */
export function useMutedTopics(profile) {
  const saving = useMutation({
    // Each save carries the whole list, so they have to arrive in order.
    scope: { id: 'mutedTopics' },
    mutationFn: (mutedTopics) => updateProfile({ mutedTopics }),
    onSuccess: showProfile,
    onError: toastError,
  });
  const muted = saving.isPending ? saving.variables : profile.mutedTopics;
  return {
    isOn: (topic) => !muted.includes(topic),
    turn: (topic, on) => saving.mutate(on ? muted.filter((other) => other !== topic) : [...muted, topic]),
  };
}
