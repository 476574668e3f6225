import { useMutation, useQuery } from '@tanstack/react-query';
import { patchAccount, useProfile } from '../account/useAccount';
import { fetchPayoutStatus } from './hostingRepository';
import { onboardOrganiser } from './onboardOrganiser';

const RECHECK_MS = 15_000;

async function askProvider() {
  const payoutStatus = await fetchPayoutStatus();
  patchAccount(({ profile }) => ({ profile: { ...profile, payoutStatus } }));
  return payoutStatus;
}

/** The bank account's status, asked of the provider on opening, on coming back, and while it is pending. */
export function usePayoutAccount() {
  const status = useProfile().payoutStatus;
  const { refetch } = useQuery({
    queryKey: ['payoutStatus'],
    queryFn: askProvider,
    staleTime: 0,
    refetchInterval: status === 'pending' && RECHECK_MS,
  });
  return { status, onboarding: useMutation({ mutationFn: onboardOrganiser, onSuccess: () => refetch() }) };
}
