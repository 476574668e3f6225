import { useQuery } from '@tanstack/react-query';
import { fetchOrganiser } from './eventsRepository';

export const useOrganiser = (organiserId) =>
  useQuery({
    queryKey: ['organiser', organiserId],
    queryFn: () => fetchOrganiser(organiserId),
    meta: { persist: true },
  });
