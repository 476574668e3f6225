import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { revokeSession } from '../account/authRepository';
import { signOut, switchUser } from '../account/session';
import { AppError } from '../AppError';
import { queryClient } from '../cache/queryClient';
import { askToConfirm } from '../feedback/askToConfirm';
import { store } from '../store/store';
import { offerPush } from './offerPush';
import { forgetPushToken, registerPushToken } from './pushRepository';
import { usePush } from './usePush';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('../account/accountRepository', () => ({ fetchAccount: async () => ({ profile: { id: 'lea' } }) }));
jest.mock('../account/authRepository', () => ({ revokeSession: jest.fn() }));
jest.mock('../crashReports/crashReports', () => ({
  reportCrash: (error) => {
    throw error;
  },
}));
jest.mock('../feedback/askToConfirm');
jest.mock('./pushRepository', () => ({ registerPushToken: jest.fn(), forgetPushToken: jest.fn() }));
jest.useFakeTimers();

const TOKEN = 'ExponentPushToken[lea]';
const tapOn = (path) => ({ notification: { request: { content: { data: { path } } } } });
const orderOf = (call) => call.mock.invocationCallOrder[0];
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

const wrapper = ({ children }) => (
  <Provider store={store}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </Provider>
);

async function launch({ granted = false, canAskAgain = true } = {}) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  const onTap = jest.fn();
  renderHook(() => usePush(onTap), { wrapper });
  await settle();
  return onTap;
}

beforeEach(async () => {
  jest.clearAllMocks();
  queryClient.clear();
  await AsyncStorage.clear();
  await switchUser({ id: 'lea' });
  Constants.expoConfig.extra = { eas: { projectId: 'lampion' } };
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: TOKEN });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('launching asks nothing; a yes to the explanation prompts, then registers the phone', async () => {
  await launch();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(registerPushToken).not.toHaveBeenCalled();

  askToConfirm.mockResolvedValue(true);
  await act(() => offerPush());
  await waitFor(() => expect(registerPushToken.mock.calls).toEqual([[TOKEN]]));
});

test('Android alone gets the channel that the server names, before its prompt', async () => {
  await launch();
  askToConfirm.mockResolvedValue(true);
  await act(() => offerPush());
  await settle();
  const { setNotificationChannelAsync: openChannel, requestPermissionsAsync: prompt } = Notifications;
  const channelAtPrompt = orderOf(openChannel) < orderOf(prompt) && openChannel.mock.calls[0][0];
  expect(channelAtPrompt).toBe(Platform.OS === 'android' && 'notices');
});

test('"Not now" spares the system’s prompt, and is respected for a month', async () => {
  await launch();
  askToConfirm.mockResolvedValue(false);
  await offerPush();
  await offerPush();
  expect(askToConfirm).toHaveBeenCalledTimes(1);

  jest.setSystemTime(Date.now() + 31 * 86_400_000);
  await offerPush();
  expect(askToConfirm).toHaveBeenCalledTimes(2);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('nothing is offered on a phone that refused, or by a build that cannot get a token', async () => {
  await launch({ canAskAgain: false });
  await offerPush();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Constants.expoConfig.extra = { eas: {} };
  await offerPush();
  expect(askToConfirm).not.toHaveBeenCalled();
});

test('signing out drops the token while the session still can, and clears the tray', async () => {
  await launch({ granted: true });
  await act(signOut);
  await settle();
  expect(forgetPushToken).toHaveBeenCalledWith(TOKEN);
  expect(orderOf(forgetPushToken)).toBeLessThan(orderOf(revokeSession));
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();
});

test('a sign-out that cannot reach the server goes through, and revokes the token at its source', async () => {
  await launch({ granted: true });
  forgetPushToken.mockRejectedValueOnce(new AppError('offline'));
  await act(signOut);
  await settle();
  expect(revokeSession).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('a tapped push opens its path, whether it launched the app or not', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/tickets/42'));
  const onTap = await launch({ granted: true });
  const [[tap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  tap(tapOn('/hosting'));
  tap(tapOn(undefined));
  expect(onTap.mock.calls).toEqual([['/tickets/42'], ['/hosting']]);
});
