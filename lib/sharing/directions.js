import { Linking, Platform } from 'react-native';
import { fullAddress } from '../events/address';
import { copyText } from './shareLink';

/** Hands a venue to the phone's maps app. Without one, its address goes to the clipboard. */
export function openDirections(event) {
  const { approximate, lat, lng } = event.venue;
  const destination = approximate ? encodeURIComponent(fullAddress(event)) : `${lat},${lng}`;
  const url = Platform.select({ ios: `maps:?daddr=${destination}`, default: `geo:0,0?q=${destination}` });
  return Linking.openURL(url).catch(() => copyText(fullAddress(event)));
}
