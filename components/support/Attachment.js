import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../lib/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { IconRow } from '../ui/IconRow';

/** The picture that will go with a draft. */
export function Attachment({ draft: { picture, change } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  return (
    <IconRow
      leading={<Image source={picture.uri} cachePolicy="none" accessibilityLabel="" style={styles.picture} />}
      title={t('picture')}
      detail={t('picturePrivate')}
    >
      <IconButton icon={X} label={t('removePicture')} onPress={() => change({ picture: null })} />
    </IconRow>
  );
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56, borderRadius: radius.control } });
