import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map ends the whole app when it finds no key, out of any error boundary's reach. Expo Go has its own key. */
export const hasMaps = () =>
  Platform.OS !== 'android' || isRunningInExpoGo() || !Constants.expoConfig?.extra?.lacksAndroidMapsKey;
