import { useQuery } from '@tanstack/react-query';
import { HOUR } from '../../supabase/functions/_shared/rules/wallTime';
import { fetchIsOpen } from './providersRepository';

const useIsOpen = (service) =>
  useQuery({ queryKey: ['provider', service], queryFn: () => fetchIsOpen(service), staleTime: HOUR }).data;

/** True only once the server has said that it has no payment provider. */
export const usePaymentsClosed = () => useIsOpen('payments') === false;

export const useHasWallet = () => useIsOpen('wallet') === true;
