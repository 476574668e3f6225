import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '../AppError';
import { isOnline } from '../backend/connection';
import { reportCrash } from '../crashReports/crashReports';
import { forgetPushToken, registerPushToken } from './pushRepository';
import { clearTray, obtainToken, revokeToken } from './pushService';

// Set for as long as the server may hold this phone's token, so it has to outlive the account's own storage.
const TOKEN_KEY = 'lampion.pushToken';

// Nobody waits on these, and they run again at the next launch or return of the network.
const neverFailing = (work) => () =>
  work().catch((error) => {
    if (!(error instanceof AppError) && error.code !== 'ERR_NOTIFICATIONS_NETWORK_ERROR') reportCrash(error);
  });

export const registerPhone = neverFailing(async () => {
  const token = await obtainToken();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  await registerPushToken(token);
});

/** At sign-out, while the session can still speak for its account. */
export const releasePhone = neverFailing(async () => {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  if (!token) return;
  await clearTray();
  if (!isOnline()) return;
  await forgetPushToken(token);
  await AsyncStorage.removeItem(TOKEN_KEY);
});

/** After a sign-out that the server never heard of, the token is ended at its source instead. */
export const silencePhone = neverFailing(async () => {
  if (!(await AsyncStorage.getItem(TOKEN_KEY))) return;
  await revokeToken();
  await AsyncStorage.removeItem(TOKEN_KEY);
});
