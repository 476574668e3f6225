import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppError } from '../AppError';

// With Precise Location off, iOS and Android report a position that can be kilometres from the real one.
const MAX_VENUE_ERROR_METRES = 100;

function unavailable(cause) {
  throw new AppError('location_unavailable', { cause });
}

async function readPosition(options) {
  const { coords } = await getCurrentPositionAsync(options).catch(unavailable);
  return { lat: coords.latitude, lng: coords.longitude, errorMetres: coords.accuracy };
}

export const locationPermission = () => getForegroundPermissionsAsync().catch(unavailable);

/** Resolves to the unrounded `{ lat, lng, errorMetres }`, after requesting permission if necessary. */
export async function locateDevice(options) {
  const { granted } = await requestForegroundPermissionsAsync().catch(unavailable);
  if (!granted) throw new AppError('location_refused');
  return readPosition(options);
}

/** The same, once permitted, without Android's dialog that asks to turn location on. */
export const locateDeviceQuietly = () => readPosition({ mayShowUserSettingsDialog: false });

/** Resolves to the device's `point`, and whether it `isPrecise` enough to be stored as a venue's pin. */
export async function locateVenuePoint() {
  const { lat, lng, errorMetres } = await locateDevice({ accuracy: Accuracy.High });
  return { point: { lat, lng }, isPrecise: errorMetres <= MAX_VENUE_ERROR_METRES };
}
