import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { color, duration, space } from '../../lib/theme/tokens';
import { Feedback, useIsCovered, useIsUnderSheet } from './Feedback';
import { useBottomEdge } from './frame';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { onDemand } from './onDemand';
import { PinnedBar } from './PinnedBar';
import { Text } from './Text';

// The panel brings Reanimated and the gesture handler, which the first screen does not need.
export const SheetPanel = onDemand(() => import('./SheetPanel'));

/**
 * The app's one bottom sheet. It is as high as its content, or `tall`. `children` scroll, between an optional pinned
 * `top` and `footer`, and are mounted afresh at each opening. `action` sits beside the title.
 */
export function Sheet({ visible, onClose, title, action, top, footer, tall, children }) {
  const { t } = useTranslation();
  const bottomEdge = useBottomEdge();
  const layer = useId();
  const covered = useIsCovered(layer);
  // On iOS, a Modal that goes while another stands on it stays behind, unseen, and takes every touch.
  const underSheet = useIsUnderSheet(layer);
  const [slidingAway] = useDebounce(visible || underSheet, duration.normal);
  // KeyboardAvoidingView knows nothing of a keyboard that was up before it.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  // A link or a notification can open another screen underneath.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => visible && onClose()), [navigation, visible, onClose]);
  if (!visible && !slidingAway) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.window} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />

        <SheetPanel open={visible} tall={tall} onDismiss={onClose}>
          <Row style={styles.heading}>
            <Text variant="title" maxFontSizeMultiplier={1.4} fill>
              {title}
            </Text>
            {action}
            <IconButton icon={X} kind="plain" tone="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          {top && <Column style={styles.top}>{top}</Column>}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: space.l + (footer ? 0 : bottomEdge) }]}
          >
            {children}
          </ScrollView>
          {footer ? <PinnedBar>{footer}</PinnedBar> : null}
        </SheetPanel>
      </KeyboardAvoidingView>
      <Feedback layer={layer} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: color.backdrop },
  heading: { paddingLeft: space.page, paddingRight: space.xs, paddingBottom: space.xs },
  top: { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.s },
  content: { gap: space.xl, paddingHorizontal: space.page, paddingTop: space.xs },
});
