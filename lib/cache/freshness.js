import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOnline, watchConnection } from '../backend/connection';
import { pingServer } from '../backend/ping';
import { queryClient } from './queryClient';

const PING_INTERVAL_MS = 4000;

/** Refetches active queries when the app returns to the foreground or reconnects. Returns a cleanup function. */
export function keepCacheFresh() {
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  let wasOnline = isOnline();
  const stopWatching = watchConnection(() => {
    if (isOnline() && !wasOnline) queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    wasOnline = isOnline();
  });

  const pingInterval = setInterval(() => {
    if (!isOnline() && focusManager.isFocused()) pingServer();
  }, PING_INTERVAL_MS);

  return () => {
    appStateSubscription.remove();
    stopWatching();
    clearInterval(pingInterval);
  };
}
