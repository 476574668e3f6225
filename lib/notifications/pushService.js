import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_CHANNEL } from '../../supabase/functions/_shared/rules/notices/pushChannel';
import { i18n } from '../i18n/i18n';

const WHILE_IN_FRONT = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false };

// A token is issued to an EAS project, and never to Expo Go on Android.
const canGetToken = () =>
  Boolean(Constants.expoConfig?.extra?.eas?.projectId) && !(Platform.OS === 'android' && isRunningInExpoGo());

function standingOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

// Android shows neither its permission prompt nor a push until the channel exists.
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: i18n.t('inbox.push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** `granted`, `askable`, `blocked` in the phone's settings, or `unavailable` to this build. */
export const readPermission = async () =>
  canGetToken() ? standingOf(await Notifications.getPermissionsAsync()) : 'unavailable';

export async function requestPermission() {
  await openChannel();
  return standingOf(await Notifications.requestPermissionsAsync());
}

export async function obtainToken() {
  await openChannel();
  return (await Notifications.getExpoPushTokenAsync()).data;
}

export const revokeToken = () => Notifications.unregisterForNotificationsAsync();

export const clearTray = () => Notifications.dismissAllNotificationsAsync();

/** `onTap` gets the path of each tapped push, the one that launched the app included. Returns the way to stop. */
export function watchPushes({ onReceive, onTap }) {
  Notifications.setNotificationHandler({ handleNotification: async () => WHILE_IN_FRONT });

  function follow({ notification }) {
    // Or a restart after a crash would open it again.
    Notifications.clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (path) onTap(path);
  }

  const launching = Notifications.getLastNotificationResponse();
  if (launching) follow(launching);
  const subscriptions = [
    Notifications.addNotificationReceivedListener(() => onReceive()),
    Notifications.addNotificationResponseReceivedListener(follow),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
