import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignedUrl } from '../../lib/images/privatePictures';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { PictureViewer } from './PictureViewer';

/** A picture of a private bucket, which a tap enlarges. It is never written to the phone's disk. */
export function PrivatePicture({ bucket, path, name, contentFit = 'contain', style }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.picture' });
  const { data: url, isError, isFetching, isStale, refetch } = useSignedUrl(bucket, path);
  const [broken, setBroken] = useState(false);
  const [enlarged, setEnlarged] = useState(false);
  const failed = !isFetching && (url ? broken : isError);

  function retry() {
    setBroken(false);
    refetch();
  }

  function enlarge() {
    if (isStale) refetch();
    setEnlarged(true);
  }

  if (failed) {
    return (
      <Card padding="s" gap="s" style={[styles.frame, style]} onPress={retry}>
        <Icon icon={ImageOff} tone="secondary" />
        <Text variant="label" tone="secondary" centred>
          {t('failed')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <Card label={t('enlarge', { name })} style={[styles.frame, style]} onPress={enlarge}>
        {url ? (
          <Image
            source={url}
            cachePolicy="memory"
            contentFit={contentFit}
            accessibilityLabel={name}
            style={StyleSheet.absoluteFill}
            onError={() => setBroken(true)}
          />
        ) : (
          <Spinner />
        )}
      </Card>
      {enlarged && <PictureViewer url={url} name={name} onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
