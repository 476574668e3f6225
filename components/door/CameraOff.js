import Camera from 'lucide-react-native/icons/camera';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint } from '../../lib/theme/tokens';
import { EventStrip } from '../events/EventStrip';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Why the camera is off and the way to turn it on, above `children`, which let guests in meanwhile. */
export function CameraOff({ camera, event, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: `door.camera.${camera.state}` });
  return (
    <Column gap="l">
      {event && <EventStrip event={event} />}
      <Card>
        <View style={styles.disc}>
          <Icon icon={camera.state === 'unasked' ? ScanLine : CameraOffIcon} size={28} tone="lantern" />
        </View>
        <Column gap="xs">
          <Text variant="heading" aria-level={1} centred>
            {t('title')}
          </Text>
          <Text tone="secondary" centred>
            {t('message')}
          </Text>
        </Column>
        <Button icon={Camera} label={t('action')} onPress={camera.mend} />
      </Card>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', padding: space.l, borderRadius: radius.round, backgroundColor: tint.lantern },
});
