import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { useContentWidth } from './frame';
import { List } from './List';
import { Text } from './Text';
import { withHeadings } from './withHeadings';

const MIN_CARD_WIDTH = 340;

const typeOf = (item) => (item.heading ? 'heading' : 'card');

function spanHeadings(layout, item, _index, columns) {
  layout.span = item.heading ? columns : 1;
}

/** A List of cards under small headings (see `withHeadings`), in as many columns as fit. */
export function CardList({ items = [], headingOf = () => null, renderItem, width = 'grid', ...list }) {
  const columns = Math.max(1, Math.floor(useContentWidth(width) / MIN_CARD_WIDTH));
  return (
    <List
      key={columns}
      width={width}
      numColumns={columns}
      getItemType={typeOf}
      overrideItemLayout={spanHeadings}
      items={withHeadings(items, headingOf)}
      renderItem={(item) =>
        item.heading ? (
          <Text variant="caps" tone="secondary" role="heading" aria-level={2} style={styles.heading}>
            {item.heading}
          </Text>
        ) : (
          renderItem(item)
        )
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m } });
