import AsyncStorage from '@react-native-async-storage/async-storage';
import { adoptVisitorStorage, wipeAccountStorage } from '../cache/accountStorage';
import { persistCache } from '../cache/persistence';
import { queryClient } from '../cache/queryClient';
import { reportCrash } from '../crashReports/crashReports';
import { deleteAllPendingCovers } from '../hosting/pendingCovers';
import { releasePhone } from '../notifications/registration';
import { sessionRestored, signedIn, signedOut, welcomePassed } from '../store/sessionSlice';
import { currentUserId, store } from '../store/store';
import { revokeSession } from './authRepository';

// The app remembers its user itself: offline, the SDK cannot say who an expired token belongs to.
const USER_KEY = 'lampion.user';

function record(action) {
  store.dispatch(action);
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(store.getState().session));
}

export async function restoreSession() {
  store.dispatch(sessionRestored(JSON.parse(await AsyncStorage.getItem(USER_KEY))));
  await persistCache();
}

export const passWelcome = () => record(welcomePassed());

export async function switchUser(user) {
  const previousId = currentUserId();
  if (user?.id === previousId) return;

  // A visitor's cache holds nothing personal, so it stays on screen while it is refreshed.
  if (previousId) queryClient.clear();
  else await adoptVisitorStorage(user.id);
  await record(user ? signedIn(user) : signedOut());
  if (previousId) {
    await wipeAccountStorage();
    await deleteAllPendingCovers().catch(reportCrash);
  }
  await persistCache();
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'account' });
}

export async function signOut() {
  await releasePhone();
  await revokeSession();
  await switchUser(null);
}
