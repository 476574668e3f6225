import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { BACK_FROM_PAYMENT } from '../supabase/functions/_shared/rules/appLinks';

// React Native's Linking.getInitialURL misses a link that restores an Android task after process death. expo-linking
// records it, but keeps the last URL for the life of the process, so each URL is cleared once handled.

/** Returns the URL to open at launch, or null. */
export function consumeLaunchUrl() {
  const url = getLinkingURL();
  clearInitialURL();
  // The app was killed during the payment, so there is no Checkout screen to show the result.
  if (url?.startsWith(BACK_FROM_PAYMENT)) return createURL('tickets');
  return url;
}

/** Calls `listener(url)` for each link received while the app runs. Returns the unsubscribe function. */
export function subscribeToUrls(listener) {
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}
