import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { currentAccount } from './useAccount';

let interruptedAction = null;

/** Hands over, once, the action that sent this person to sign in. */
export function takeInterruptedAction() {
  const action = interruptedAction;
  interruptedAction = null;
  return action;
}

/** `asMember(action)` runs the action now, or after sign-in and profile setup, back on the same screen. */
export function useAsMember() {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (currentAccount()?.profile) return action();
      interruptedAction = action;
      return navigation.navigate('Welcome');
    },
    [navigation],
  );
}
