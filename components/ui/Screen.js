import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '../../lib/theme/tokens';
import { useBottomClearance, useGutter } from './frame';
import { Header } from './Header';
import { OfflineNotice } from './OfflineNotice';
import { PinnedBar } from './PinnedBar';
import { useRefresh } from './useRefresh';

function usePageTitle(title) {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);
}

function Scroller({ gutter, onRefresh, overFooter, children, ...scrolling }) {
  const clearance = useBottomClearance();
  const padding = { paddingHorizontal: gutter, paddingBottom: overFooter ? space.xxl : clearance };
  return (
    <ScrollView
      {...scrolling}
      scrollEventThrottle={32}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefresh(onRefresh).refreshControl}
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The frame of every screen: safe areas, keyboard, offline notice, Header (which takes the other props) and `footer`.
 * - `header={false}` leaves the top to the screen; with `bleed`, it also draws under the status bar.
 * - `overlay` stays in place while the rest scrolls under it.
 * - `scroll={false}` is for a List, or for a screen that scrolls in its own way.
 * - `width` is how wide it grows in a browser (see `useGutter`).
 */
export function Screen({
  header = true,
  bleed,
  scroll = true,
  scrollRef,
  onScroll,
  width,
  overlay,
  footer,
  children,
  ...heading
}) {
  const { top } = useSafeAreaInsets();
  const gutter = useGutter(width);
  usePageTitle(heading.title);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, !bleed && { paddingTop: top }]}>
      <OfflineNotice topInset={bleed ? top : 0} />
      {header && <Header gutter={gutter} {...heading} />}
      <View style={styles.body}>
        {overlay}
        {scroll ? (
          <Scroller
            gutter={gutter}
            onRefresh={heading.onRefresh}
            overFooter={Boolean(footer)}
            ref={scrollRef}
            onScroll={onScroll}
          >
            {children}
          </Scroller>
        ) : (
          children
        )}
      </View>
      {footer ? <PinnedBar gutter={gutter}>{footer}</PinnedBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.xs },
});
