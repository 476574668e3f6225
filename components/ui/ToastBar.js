import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { toastSlot } from '../../lib/feedback/toast';
import { color, radius, size, space } from '../../lib/theme/tokens';
import { Button } from './Button';
import { useBottomEdge, useGutter } from './frame';
import { Row } from './Layout';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const TIME_TO_READ_MS = 4500;
const TIME_TO_ACT_MS = 8000;

const dismiss = () => toastSlot.fill(null);

export function ToastBar() {
  const toast = useSyncExternalStore(toastSlot.subscribe, toastSlot.read);
  const gutter = useGutter();
  // The window is not resized for the keyboard on iOS or on edge-to-edge Android.
  const bottomOffset = useKeyboardHeight() + useBottomEdge() + size.tabBar + space.m;
  const position = { left: gutter, right: gutter, bottom: bottomOffset };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? TIME_TO_ACT_MS : TIME_TO_READ_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  function runAction() {
    dismiss();
    toast.action.onPress();
  }

  return (
    <Row role="status" style={[styles.bar, !toast.action && styles.passive, position]}>
      <Text fill style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && <Button kind="plain" tone="lantern" label={toast.action.label} onPress={runAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.nested,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: space.m },
});
