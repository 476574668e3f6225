import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { color, radius, space } from '../../lib/theme/tokens';
import { printedCode } from '../../supabase/functions/_shared/rules/doorCodes';
import { useIsNarrow } from '../ui/frame';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Codes({ ticket, size }) {
  const { t } = useTranslation();
  return (
    <>
      <QrCode value={ticket.code} size={size} label={t('tickets.qrCode', { serial: ticket.serial })} />
      <Text variant="bigFigure" tone="page" centred maxFontSizeMultiplier={1.3} style={styles.shortCode}>
        {printedCode(ticket.shortCode)}
      </Text>
    </>
  );
}

/** The QR code and the one to type. A tap makes them fill the screen. */
export function TicketCode({ ticket }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const shrink = () => setEnlarged(false);
  return (
    <>
      <Touchable accessibilityHint={t('tickets.enlarge')} style={styles.small} onPress={() => setEnlarged(true)}>
        <Codes ticket={ticket} size={useIsNarrow() ? 196 : 228} />
      </Touchable>
      {enlarged && (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('tickets.title')} onRequestClose={shrink}>
          <Touchable style={styles.fullScreen} onPress={shrink}>
            <Codes ticket={ticket} size={Math.min(width - space.l, height * 0.7)} />
            <Text tone="secondaryOnLight">{t('tickets.tapToClose')}</Text>
          </Touchable>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  small: { borderRadius: radius.card },
  shortCode: { letterSpacing: 3 },
  fullScreen: { flex: 1, gap: space.m, alignItems: 'center', justifyContent: 'center', backgroundColor: color.text },
});
