import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isPassing } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { toast, toastError } from '../feedback/toast';
import { DECISIONS } from './decisions';
import { sendDecision } from './staffRepository';
import { refreshConsole } from './useConsole';

/** The mutation for a key of DECISIONS. It stays pending until the console shows the outcome. */
export function useDecision(name, { onDecided, inForm } = {}) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input) => sendDecision(DECISIONS[name], input),
    async onSuccess() {
      // Home and the other screens behind the console show featured and suspended events too.
      await queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'signedUrl' });
      toast(t(`staff.decisions.${name}.done`));
      onDecided?.();
    },
    onError(error) {
      // A colleague's decision takes the form away, and with it the place of its error.
      if (!inForm || error.code === 'already_decided') toastError(error);
      if (!isPassing(error)) refreshConsole();
    },
  });
}
