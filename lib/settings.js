const tidy = (value) => value?.trim().replace(/\/$/, '') || undefined;

// Expo replaces each of these at build time, so they must be spelt out in full.
export const settings = {
  supabaseUrl: tidy(process.env.EXPO_PUBLIC_SUPABASE_URL),
  supabaseKey: tidy(process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY),
  webUrl: tidy(process.env.EXPO_PUBLIC_WEB_URL),
  sentryDsn: tidy(process.env.EXPO_PUBLIC_SENTRY_DSN),
  mapTilesUrl: tidy(process.env.EXPO_PUBLIC_MAP_TILES_URL),
  mapCredit: tidy(process.env.EXPO_PUBLIC_MAP_CREDIT),
  contactEmail: tidy(process.env.EXPO_PUBLIC_CONTACT_EMAIL),
  termsUrl: tidy(process.env.EXPO_PUBLIC_TERMS_URL),
  privacyUrl: tidy(process.env.EXPO_PUBLIC_PRIVACY_URL),
};

export const missingSettings = [
  !/^https?:\/\/\S+$/.test(settings.supabaseUrl) && 'EXPO_PUBLIC_SUPABASE_URL',
  !settings.supabaseKey && 'EXPO_PUBLIC_SUPABASE_ANON_KEY',
].filter(Boolean);
