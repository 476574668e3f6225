import { z } from 'zod';
import { transact } from '../_shared/database.js';
import { paymentsOpen } from '../_shared/payments/gateway.js';
import { provider } from '../_shared/payments/provider.js';

// The caller picks one and never gives an address, so the provider's page can lead nowhere else.
const RETURN_URLS = { app: 'lampion://hosting/start', web: `${Deno.env.get('WEB_URL')}/hosting/start` };

/** Stores and returns the provider's word. A change is read again, in case it overwrote a newer one. */
export async function refreshAccount(accountId) {
  const { status } = await provider.readAccount(accountId);
  const changed = await transact('record_payout_status', { account_id: accountId, account_status: status });
  return changed ? refreshAccount(accountId) : status;
}

async function openAccount(userId, host) {
  const { id, status } = await provider.openAccount(userId, host);
  return transact('attach_payout_account', { actor: userId, account_id: id, account_status: status });
}

async function onboard({ userId, input }) {
  const host = await transact('payout_account', { actor: userId, onboarding: true });
  const accountId = host.accountId ?? (await openAccount(userId, host));
  return provider.createOnboardingLink(accountId, { returnUrl: RETURN_URLS[input.returnTo], language: host.language });
}

async function readStatus({ userId }) {
  const { accountId, status } = await transact('payout_account', { actor: userId, onboarding: false });
  return { payoutStatus: accountId && paymentsOpen ? await refreshAccount(accountId) : status };
}

export const accountRoutes = {
  onboard: { input: z.object({ returnTo: z.enum(Object.keys(RETURN_URLS)) }), run: onboard },
  account: { input: z.object({}), run: readStatus },
};
