import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { useContentWidth } from './frame';
import { Row } from './Layout';

const GAP = space.m;
const GRID_FROM = 600;
const PEEK = 18;

/** A row of cards that a thumb slides. A wide window gets two lines of a grid instead. `children(item, width)` draws one. */
export function Shelf({ items, cardWidth, width, children: draw }) {
  const room = useContentWidth(width);
  const cards = (shown, each) => shown.map((item) => <Fragment key={item.id}>{draw(item, each)}</Fragment>);

  if (room >= GRID_FROM) {
    const columns = Math.max(2, Math.floor((room + GAP) / (cardWidth + GAP)));
    return (
      <Row wrap gap="m" style={styles.grid}>
        {cards(
          items.slice(0, items.length < 2 * columns ? columns : 2 * columns),
          Math.floor((room + GAP) / columns - GAP),
        )}
      </Row>
    );
  }

  const each = Math.min(cardWidth, room - PEEK);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={each + GAP}
      decelerationRate="fast"
      style={styles.slide}
      contentContainerStyle={styles.cards}
    >
      {cards(items, each)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', marginRight: -space.page },
  slide: { flexGrow: 0, marginHorizontal: -space.page },
  cards: { paddingHorizontal: space.page, gap: GAP },
});
