import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { supabase } from '../../lib/backend/client';
import { isOnline, watchNetwork } from '../../lib/backend/connection';
import { pingServer } from '../../lib/backend/ping';
import { keepCacheFresh } from '../../lib/cache/freshness';

jest.setTimeout(60_000);

function emitNetInfoState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

let stopRefreshing;

beforeEach(() => {
  watchNetwork();
  stopRefreshing = keepCacheFresh();
  emitNetInfoState({ isConnected: false });
});

afterEach(() => stopRefreshing());

afterAll(() => supabase.auth.stopAutoRefresh());

test('the app goes back online when NetInfo misses a reconnection', async () => {
  expect(isOnline()).toBe(false);
  await waitFor(() => expect(isOnline()).toBe(true), { timeout: 30_000 });
});

test('a ping that failed while offline does not delay recovery when NetInfo reconnects', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));
  await pingServer();
  expect(isOnline()).toBe(false);

  emitNetInfoState({ isConnected: true });
  expect(isOnline()).toBe(true);
});
