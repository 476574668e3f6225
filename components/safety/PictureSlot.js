import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { explain } from '../../lib/i18n/explain';
import { usePicturePicking } from '../../lib/images/privatePictures';
import { color, radius } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { fieldBox } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const KINDS = { id: { icon: IdCard, camera: 'back' }, selfie: { icon: ScanFace, camera: 'front' } };

/** One of the two pictures of an identity check, taken or chosen. */
export function PictureSlot({ kind, picture, error, onPick }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.identity' });
  const picking = usePicturePicking(onPick);
  const { icon, camera } = KINDS[kind];
  const name = t(`${kind}.name`);
  const errorMessage = error ? explain(error) : null;
  useAnnouncement(errorMessage);
  const button = { kind: 'outlined', small: true, style: styles.button };
  return (
    <Card role="group" aria-label={name} padding="m" style={Boolean(error) && fieldBox.invalid}>
      <Row gap="m">
        {picture ? (
          <Image source={picture.uri} cachePolicy="none" accessibilityLabel={name} style={styles.picture} />
        ) : (
          <View style={[styles.picture, styles.blank]}>
            <Icon icon={icon} size={32} tone="lantern" />
          </View>
        )}
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="label" tone={error ? 'bad' : 'secondary'} role={error ? 'alert' : undefined}>
            {errorMessage ?? t(`${kind}.hint`)}
          </Text>
        </Column>
        {picture && <Icon icon={CircleCheck} tone="good" />}
      </Row>
      <Row wrap>
        <Button
          {...button}
          icon={Camera}
          label={t(picture ? 'retake' : 'take')}
          onPress={() => picking.mutate({ camera })}
        />
        <Button {...button} icon={Images} label={t('choose')} onPress={() => picking.mutate()} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: 88, height: 64, borderRadius: radius.control },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: color.outline,
    backgroundColor: color.nested,
  },
  button: { flexGrow: 1 },
});
