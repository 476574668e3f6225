import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { refreshConsole } from '../../lib/staff/useConsole';
import { useIsDesk } from '../../lib/staff/useConsoleNavigation';
import { space } from '../../lib/theme/tokens';
import { useBottomClearance, useGutter } from '../ui/frame';
import { Row } from '../ui/Layout';
import { PinnedBar } from '../ui/PinnedBar';
import { hasUsableData, QueryState } from '../ui/QueryState';
import { useRefresh } from '../ui/useRefresh';

/** The frame of a file: what staff read scrolls, over a pinned `footer`. */
export function FilePane({ footer, scrollRef, children }) {
  const columnGutter = useGutter();
  const gutter = useIsDesk() ? space.xxl : columnGutter;
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: useIsDesk() ? gutter : space.xs,
    paddingBottom: useBottomClearance(),
  };
  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefresh(refreshConsole).refreshControl}
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
      {footer ? <PinnedBar gutter={gutter}>{footer}</PinnedBar> : null}
    </>
  );
}

/** A QueryState whose `children` bring their own pane. */
export const FileState = ({ query, children }) =>
  hasUsableData(query) ? (
    children(query.data)
  ) : (
    <FilePane>
      <QueryState query={query} />
    </FilePane>
  );

/** A file's buttons: to the right at a desk, sharing the width on a phone. */
export function Actions({ children }) {
  const isDesk = useIsDesk();
  return (
    <Row wrap style={styles.actions}>
      {Children.map(children, (button) => (
        <View style={!isDesk && styles.shared}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl },
  actions: { justifyContent: 'flex-end' },
  shared: { flexGrow: 1, maxWidth: '100%' },
});
