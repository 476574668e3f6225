import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppError } from '../AppError';

function unavailable(cause) {
  throw new AppError('location_unavailable', { cause });
}

export const locationPermission = () => getForegroundPermissionsAsync().catch(unavailable);

/** The device's exact position. The system asks for permission if it has not yet. */
export async function locateDevice() {
  const { granted } = await requestForegroundPermissionsAsync().catch(unavailable);
  if (!granted) throw new AppError('location_refused');
  const { coords } = await getCurrentPositionAsync().catch(unavailable);
  return { lat: coords.latitude, lng: coords.longitude };
}
