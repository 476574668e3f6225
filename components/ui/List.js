import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { Button } from './Button';
import { useBottomClearance, useGutter } from './frame';
import { hasUsableData, QueryState } from './QueryState';
import { Spinner } from './Spinner';
import { useRefresh } from './useRefresh';

const NOTHING = [];
const HALF_GAP = space.xs;
const idOf = (item) => String(item.id);

const Cell = ({ children }) => <View style={styles.cell}>{children}</View>;

export function NextPage({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner style={styles.more} />;
  if (!query.hasNextPage) return null;
  return <Button kind="plain" label={t('common.more')} style={styles.more} onPress={() => query.fetchNextPage()} />;
}

/**
 * A recycling list of a query's `items`, with its loading, failed and `empty` states, pull-to-refresh and, for an
 * infinite query, paging. `header` and `footer` scroll with it. Other props go to FlashList.
 */
export function List({ query, items, renderItem, header, footer, empty, placeholder, width, ...props }) {
  const padding = { paddingHorizontal: useGutter(width) - HALF_GAP, paddingBottom: useBottomClearance() };
  const canPage = query.hasNextPage && !query.isFetching && !query.isError;
  return (
    <FlashList
      data={hasUsableData(query) ? items : NOTHING}
      keyExtractor={idOf}
      renderItem={({ item, index }) => <Cell>{renderItem(item, index)}</Cell>}
      ListHeaderComponent={header ? <Cell>{header}</Cell> : null}
      ListEmptyComponent={
        <Cell>
          <QueryState query={query} placeholder={placeholder}>
            {() => empty}
          </QueryState>
        </Cell>
      }
      ListFooterComponent={
        <Cell>
          <NextPage query={query} />
          {footer}
        </Cell>
      }
      onEndReached={() => canPage && query.fetchNextPage()}
      onEndReachedThreshold={1.5}
      refreshControl={useRefresh(query.refetch).refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A browser would also leave the field when new results scroll the list to its top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={padding}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, padding: HALF_GAP }, more: { height: 56 } });
