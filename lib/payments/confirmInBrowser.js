import { openAuthSessionAsync } from 'expo-web-browser';
import { BACK_FROM_PAYMENT } from '../../supabase/functions/_shared/rules/appLinks';
import { AppError } from '../AppError';

/**
 * Lets the buyer pay, on the provider's own page. This is the one file to change for a provider's SDK.
 *
 * `confirm({ clientSecret, pageUrl, amountCents, title })` resolves to the state of the payment UI: `'finished'` (the
 * payment was submitted), `'closed'`, `'timeout'`, or `'unknown'` (it may still be open). The payment's own status
 * always comes from the server.
 */
export async function confirmInBrowser({ pageUrl }) {
  const result = await openAuthSessionAsync(pageUrl, BACK_FROM_PAYMENT, { preferEphemeralSession: true }).catch(
    (cause) => {
      throw new AppError('payment_page_blocked', { cause });
    },
  );
  // Android reports "dismiss" whenever the app returns to the foreground, even if the page is still open in its own
  // task, for example during 3-D Secure in a banking app.
  if (result.type === 'dismiss') return 'unknown';
  // The page redirects after both Pay and Cancel. `orders/abandon` keeps a payment that succeeded.
  return 'closed';
}
