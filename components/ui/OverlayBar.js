import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../lib/backend/connection';
import { color, space } from '../../lib/theme/tokens';
import { BackButton } from './BackButton';
import { useGutter } from './frame';
import { Row } from './Layout';
import { Text } from './Text';

/** Back and other round buttons, floating over a screen's picture. Over text it turns `solid` and shows the `title`. */
export function OverlayBar({ solid, title, children }) {
  const { top } = useSafeAreaInsets();
  // Offline, the notice above has already cleared the status bar.
  const padding = { paddingTop: (useOnline() ? top : 0) + space.m, paddingHorizontal: useGutter() };
  return (
    <Row style={[styles.bar, solid ? styles.solid : styles.clear, padding]}>
      <BackButton kind="smoked" style={styles.back} />
      {Boolean(solid && title) && (
        <Text variant="heading" role="none" numberOfLines={1} maxFontSizeMultiplier={1.2} fill>
          {title}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, paddingBottom: space.xs },
  back: { marginRight: 'auto' },
  clear: { pointerEvents: 'box-none' },
  solid: { backgroundColor: color.page, borderBottomWidth: 1, borderColor: color.hairline },
});
