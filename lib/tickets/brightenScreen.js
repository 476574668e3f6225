import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Resolves to the way to put the brightness back. */
export async function brightenScreen() {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(before);
}
