import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../lib/backend/connection';
import { space, tint } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Call once for the whole app: every mounted screen renders its own OfflineNotice. */
export function useOfflineAnnouncement() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  useAnnouncement(isOnline ? null : t('common.offline'));
}

export function OfflineNotice({ topInset = 0 }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" style={[styles.strip, { paddingTop: topInset + 6 }]}>
      <Icon icon={WifiOff} size={14} tone="waiting" />
      <Text variant="label" tone="waiting" shrink>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: space.page, paddingBottom: 6, backgroundColor: tint.waiting },
});
