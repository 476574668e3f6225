import NetInfo from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 90_000;

// A phone often reports a network that carries nothing, so real requests have a say as well.
const state = { hasNetwork: true, answered: true };
const listeners = new Set();

function report(change) {
  Object.assign(state, change);
  listeners.forEach((listener) => listener());
}

export const hasNetwork = () => state.hasNetwork;
export const isOnline = () => state.hasNetwork && state.answered;

/** Calls back after every request and network change. Returns the way to stop. */
export function watchConnection(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useOnline = () => useSyncExternalStore(watchConnection, isOnline);

export function watchNetwork() {
  // NetInfo would otherwise poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => report({ hasNetwork: isConnected !== false }));
}

/** Calls `fetch` with a timeout, and updates the connection state from the result. */
export async function fetchAndTrackConnection(url, options = {}) {
  const isUpload = options.body && typeof options.body !== 'string';
  const timeoutSignal = AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  const signal = AbortSignal.any([timeoutSignal, options.signal].filter(Boolean));
  try {
    const response = await fetch(url, { ...options, signal });
    // A response overrides NetInfo, which can miss a reconnection while the app is in the background.
    report({ hasNetwork: true, answered: true });
    return response;
  } catch (error) {
    // Failures while `hasNetwork` is false are not recorded, so the app is online as soon as NetInfo reconnects.
    if (state.hasNetwork && !options.signal?.aborted) report({ answered: false });
    throw error;
  }
}
