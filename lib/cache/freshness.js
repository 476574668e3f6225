import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOnline, watchConnection } from '../backend/connection';
import { pingServer } from '../backend/ping';
import { queryClient } from './queryClient';

const PING_EVERY_MS = 4000;

/** Refreshes what is on screen when the app, or the network, comes back. Returns the way to stop. */
export function keepCacheFresh() {
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  let wasOnline = isOnline();
  const stopWatching = watchConnection(() => {
    if (isOnline() && !wasOnline) queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    wasOnline = isOnline();
  });

  const pinging = setInterval(() => {
    if (!isOnline() && focusManager.isFocused()) pingServer();
  }, PING_EVERY_MS);

  return () => {
    appState.remove();
    stopWatching();
    clearInterval(pinging);
  };
}
