const LOCALES = { fr: 'fr-FR', en: 'en-GB' };

export const LANGUAGES = Object.keys(LOCALES);

export const localeOf = (language) => LOCALES[language];
