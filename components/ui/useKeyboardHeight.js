import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener) {
  const showSubscription = Keyboard.addListener('keyboardDidShow', listener);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

const getKeyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Returns the height of the on-screen keyboard in points, or 0 while it is hidden. */
export const useKeyboardHeight = () => useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
