import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useAsMember } from '../account/useAsMember';
import { queryClient } from '../cache/queryClient';
import { eventQuery } from '../events/useEvent';
import { toastError } from '../feedback/toast';

/** What Buy does: sign in if need be, then go wherever the server's answer for this person leads. */
export function useStartBooking(eventId) {
  const navigation = useNavigation();
  const asMember = useAsMember();
  const { mutate, isPending } = useMutation({
    mutationFn: () => queryClient.fetchQuery(eventQuery(eventId)),
    onSuccess({ bookingRefusal }) {
      if (bookingRefusal === 'verification_required') navigation.navigate('VerifyIdentity', { eventId });
      else if (bookingRefusal) toastError(bookingRefusal);
      else navigation.navigate('Checkout', { eventId });
    },
    onError: toastError,
  });
  return { start: () => asMember(() => mutate()), starting: isPending };
}
