import { openAuthSessionAsync } from 'expo-web-browser';
import { BACK_FROM_PAYMENT } from '../../supabase/functions/_shared/rules/appLinks';
import { AppError } from '../AppError';

/**
 * Lets the buyer pay, on the provider's own page. This is the one file to change for a provider's SDK.
 *
 * `confirm({ clientSecret, pageUrl, amountCents, title })` resolves to `'finished'` once the bank has been asked, to
 * `'closed'` or to `'timeout'`. In every case it is the server that finds out whether money moved.
 */
export async function confirmInBrowser({ pageUrl }) {
  await openAuthSessionAsync(pageUrl, BACK_FROM_PAYMENT, { preferEphemeralSession: true }).catch((cause) => {
    throw new AppError('payment_page_blocked', { cause });
  });
  // A page also leads back from its Cancel button. Taken as closed, a payment that went through still stands.
  return 'closed';
}
