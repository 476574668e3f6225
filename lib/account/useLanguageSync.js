import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useOnline } from '../backend/connection';
import { updateProfile } from './accountRepository';
import { setMailLanguage } from './authRepository';
import { showProfile, useProfile } from './useAccount';

async function saveLanguage(language) {
  await setMailLanguage(language);
  return updateProfile({ language });
}

/** Tells the server, which writes mail and notifications, and a browser's screen reader what language the app speaks. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const saved = useProfile()?.language;
  const online = useOnline();
  const { mutate: save } = useMutation({ mutationFn: saveLanguage, onSuccess: showProfile });

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
    if (online && saved && saved !== language) save(language);
  }, [language, saved, online, save]);
}
