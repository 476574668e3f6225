import { FlatList, StyleSheet, View } from 'react-native';
import { useResults } from '../../lib/search/useResults';
import { space } from '../../lib/theme/tokens';
import { EventRow } from '../events/EventRow';
import { useContentWidth } from '../ui/frame';

const SAME_SPOT_KM = 0.05;
const MAX_WIDTH = 420;

/** The card of a tapped pin, or those of the events that share one `spot`. */
export function RaisedCards({ spot, filters }) {
  const isShared = !spot.id;
  const shared = useResults({ filters, lat: spot.lat, lng: spot.lng, radiusKm: SAME_SPOT_KM }, { enabled: isShared });
  const width = Math.min(MAX_WIDTH, useContentWidth() - (isShared ? space.xl : 0));
  return (
    <FlatList
      horizontal
      // Their distance would be from the spot itself.
      data={isShared ? shared.data?.events.map(({ distanceKm, ...event }) => event) : [spot]}
      renderItem={({ item }) => (
        <View style={{ width }}>
          <EventRow event={item} />
        </View>
      )}
      onEndReached={() => shared.hasNextPage && shared.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.page, gap: space.s },
});
