import { notificationAsync } from 'expo-haptics';
// Installed by barcode-detector, at the one version that its code can run.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const hasOwnDecoder = 'BarcodeDetector' in window;

/** A page that nobody has touched yet is refused a vibration, with an error. */
export const vibrate = async (pattern) => navigator.userActivation?.hasBeenActive && notificationAsync(pattern);

/** A phone's browser can light one; a computer has none. */
export const hasTorch = window.matchMedia('(pointer: coarse)').matches;

/** Left alone, expo-camera fetches its decoder from a CDN, and reads nothing, silently, if that fails. */
export async function prepareDecoder() {
  if (hasOwnDecoder) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  // The library would remember a download that failed.
  purgeZXingModule();
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
}
