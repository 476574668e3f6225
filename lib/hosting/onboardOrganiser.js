import { openAuthSessionAsync } from 'expo-web-browser';
import { fetchOnboardingUrl } from './hostingRepository';

/** Opens the provider's bank onboarding over the app, and resolves once it has closed. */
export async function onboardOrganiser() {
  await openAuthSessionAsync(await fetchOnboardingUrl('app'), 'lampion://hosting/start', {
    // Otherwise iOS first asks whether Lampion may "sign in" with the provider's site.
    preferEphemeralSession: true,
  });
}
