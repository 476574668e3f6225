import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../lib/backend/connection';
import { space } from '../../lib/theme/tokens';
import { BackButton } from './BackButton';
import { useGutter } from './frame';
import { Row } from './Layout';

/** Back and other round buttons, floating over the picture of a screen that bleeds. */
export function OverlayBar({ width, children }) {
  const { top } = useSafeAreaInsets();
  // Offline, the notice above has already cleared the status bar.
  const place = { top: (useOnline() ? top : 0) + space.m, paddingHorizontal: useGutter(width) };
  return (
    <Row style={[styles.bar, place]}>
      <BackButton kind="smoked" style={styles.back} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  back: { marginRight: 'auto' },
});
