import { useMutation, useQuery } from '@tanstack/react-query';
import { chooseLanguage, chosenLanguage } from '../i18n/i18n';

/** `[choice, choose]`, where null is the device's language. */
export function useLanguageChoice() {
  const choice = useQuery({ queryKey: ['languageChoice'], queryFn: chosenLanguage });
  const { mutate } = useMutation({ mutationFn: chooseLanguage, onSettled: () => choice.refetch() });
  return [choice.data, mutate];
}
