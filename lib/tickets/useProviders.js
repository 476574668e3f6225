import { useQuery } from '@tanstack/react-query';
import { HOUR } from '../../supabase/functions/_shared/rules/wallTime';
import { fetchIsOpen } from './ticketsRepository';

const useIsOpen = (service, enabled) =>
  useQuery({ queryKey: ['provider', service], queryFn: () => fetchIsOpen(service), enabled, staleTime: HOUR }).data;

export const usePaymentsClosed = ({ priceCents }) => useIsOpen('payments', priceCents > 0) === false && priceCents > 0;

export const useHasWallet = () => useIsOpen('wallet', true) === true;
