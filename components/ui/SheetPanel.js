import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, duration, radius, size, space } from '../../lib/theme/tokens';

const HANDLE_HEIGHT = 24;
const SLIDE = { duration: duration.normal };

// The library's own handle and background announce themselves as sliders.
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

/** The part of a Sheet that slides, and that can be dragged away by its handle. */
export default function SheetPanel({ open, tall, onDismiss, children }) {
  const sheet = useRef(null);
  const [room, setRoom] = useState(0);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (open) sheet.current?.expand();
    else sheet.current?.close();
  }, [open]);

  return (
    <GestureHandlerRootView
      style={[styles.stage, styles.clipped, { marginTop: top + space.xxl }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height - HANDLE_HEIGHT)}
    >
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
      {room > 0 && (
        <BottomSheet
          ref={sheet}
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          backgroundComponent={Background}
          handleComponent={Handle}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          onClose={() => open && onDismiss()}
        >
          <BottomSheetView style={tall ? { height: room } : { maxHeight: room }}>{children}</BottomSheetView>
        </BottomSheet>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  // The library's own clipping, which `detached` turns off, is one that a browser scrolls to reach a focused field.
  clipped: { overflow: Platform.select({ web: 'clip', default: 'hidden' }) },
  background: {
    backgroundColor: color.card,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    borderWidth: 1,
    borderColor: color.hairline,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: color.outline },
});
