import { addEventListener } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { BACK_FROM_PAYMENT } from '../../supabase/functions/_shared/rules/appLinks';

/** Calls `onRedirect` each time the provider's payment page redirects to the app. */
export function usePaymentRedirect(onRedirect) {
  const handleUrl = useEffectEvent((url) => {
    if (url.startsWith(BACK_FROM_PAYMENT)) onRedirect();
  });

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
