import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { toastSlot } from '../../lib/feedback/toast';
import { color, radius, size, space, type } from '../../lib/theme/tokens';
import { Text } from './Text';

export function ToastBar() {
  const toast = useSyncExternalStore(toastSlot.subscribe, toastSlot.read);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      elevation={0}
      duration={toast.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={toast.action && { labelStyle: type.strong, ...toast.action }}
      wrapperStyle={styles.place}
      style={styles.bar}
      onDismiss={() => toastSlot.read() === toast && toastSlot.fill(null)}
    >
      <Text>{toast.message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { bottom: size.tabBar + space.l, maxWidth: 480, alignSelf: 'center' },
  bar: { marginHorizontal: space.page, borderRadius: radius.control, borderWidth: 1, borderColor: color.outline },
});
