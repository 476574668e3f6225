import { fetchOnboardingUrl } from './hostingRepository';

/** A browser blocks a window opened after a request, so this tab goes to the provider, which leads it back. */
export async function onboardOrganiser() {
  window.location.assign(await fetchOnboardingUrl('web'));
}
