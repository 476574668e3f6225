import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { queryClient } from '../cache/queryClient';

const tappedKey = (eventId) => ['tappedCard', eventId];

/** The card that led to an event, from which its page draws at once. */
export const tappedCard = (eventId) => queryClient.getQueryData(tappedKey(eventId));

export function useOpenEvent() {
  const navigation = useNavigation();
  return useCallback(
    (event) => {
      queryClient.setQueryData(tappedKey(event.id), event);
      navigation.dispatch(StackActions.push('Event', { eventId: event.id }));
    },
    [navigation],
  );
}
