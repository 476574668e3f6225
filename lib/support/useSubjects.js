import { useQuery } from '@tanstack/react-query';
import { fetchMySubjects, fetchSubject } from './supportRepository';

/** `{ event, ticket }` for one of the member's orders, or for any event that they can reach. */
export const useSubject = ({ eventId, orderId }) =>
  useQuery({
    queryKey: ['support', 'subject', eventId, orderId],
    queryFn: () => fetchSubject({ eventId, orderId }),
    enabled: Boolean(eventId ?? orderId),
  });

export const useMySubjects = () =>
  useQuery({ queryKey: ['support', 'subjects'], queryFn: fetchMySubjects, staleTime: 0 });
