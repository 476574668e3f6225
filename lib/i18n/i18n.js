import './pluralRules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../../supabase/functions/_shared/rules/locales';
import * as en from './en';
import * as fr from './fr';

const LANGUAGE_KEY = 'lampion.language';

const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

/** The language chosen in Settings, or null when the app follows the device. */
export const chosenLanguage = () => AsyncStorage.getItem(LANGUAGE_KEY);

export const restoreLanguage = async () => i18n.changeLanguage((await chosenLanguage()) ?? deviceLanguage());

export async function chooseLanguage(language) {
  await (language ? AsyncStorage.setItem(LANGUAGE_KEY, language) : AsyncStorage.removeItem(LANGUAGE_KEY));
  await restoreLanguage();
}
