import Copy from 'lucide-react-native/icons/copy';
import QrIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { copyText, shareLink } from '../../lib/sharing/shareLink';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** An event's link, to share, copy or show as a QR code. `kind` is that of the Share button. */
export function WaysToShare({ title, url, kind }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'event.link' });
  const [showingQr, setShowingQr] = useState(false);
  return (
    <>
      <Text variant="label" tone="link" selectable>
        {url}
      </Text>
      <Row>
        <Button
          kind={kind}
          icon={Share}
          label={t('share')}
          style={styles.wide}
          onPress={() => shareLink({ title, url })}
        />
        <IconButton kind="outlined" icon={Copy} label={t('copy')} onPress={() => copyText(url)} />
        <IconButton kind="outlined" icon={QrIcon} label={t('showQr')} onPress={() => setShowingQr(true)} />
      </Row>
      <Sheet title={t('qrTitle')} visible={showingQr} onClose={() => setShowingQr(false)}>
        <QrCode value={url} size={260} label={t('qrLabel')} />
        <Text tone="secondary" centred>
          {t('qrHint', { title })}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
