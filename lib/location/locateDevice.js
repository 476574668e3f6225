import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppError } from '../AppError';

function unavailable(cause) {
  throw new AppError('location_unavailable', { cause });
}

async function readPosition(options) {
  const { coords } = await getCurrentPositionAsync(options).catch(unavailable);
  return { lat: coords.latitude, lng: coords.longitude };
}

export const locationPermission = () => getForegroundPermissionsAsync().catch(unavailable);

/** The device's exact position. The system asks for permission if it has not yet. */
export async function locateDevice() {
  const { granted } = await requestForegroundPermissionsAsync().catch(unavailable);
  if (!granted) throw new AppError('location_refused');
  return readPosition();
}

/** The same, once permitted, without Android's dialog that asks to turn location on. */
export const locateDeviceQuietly = () => readPosition({ mayShowUserSettingsDialog: false });
