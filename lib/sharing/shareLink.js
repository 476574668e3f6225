import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { toast } from '../feedback/toast';
import { i18n } from '../i18n/i18n';

export async function copyText(text) {
  toast(i18n.t((await setStringAsync(text)) ? 'common.copied' : 'common.notCopied'));
}

/** Opens the share sheet. A browser that has none gets the link on its clipboard. */
export const shareLink = ({ title, url }) =>
  Share.share({ title, message: `${title}\n${url}` }).catch((error) => error.name === 'AbortError' || copyText(url));
