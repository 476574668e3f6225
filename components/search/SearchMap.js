import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { explain } from '../../lib/i18n/explain';
import { useLocate } from '../../lib/location/usePlace';
import { areaAround, isOneSpot, widened } from '../../lib/map/areas';
import { useSearchedArea } from '../../lib/map/useSearchedArea';
import { loosened } from '../../lib/search/criteria';
import { useMarkers } from '../../lib/search/useResults';
import { changeSearch } from '../../lib/search/useSearch';
import { color, space } from '../../lib/theme/tokens';
import { MapView } from '../map/MapView';
import { CountBubble, PricePin } from '../map/Pins';
import { Chip } from '../ui/Chip';
import { useBottomClearance } from '../ui/frame';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { RaisedCards } from './RaisedCards';

const AROUND_ME_KM = 5;
const ATTRIBUTION_HEIGHT = 24;

export function SearchMap({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bottomClearance = useBottomClearance();
  const area = useSearchedArea(request);
  const { data, error, isFetching, refetch } = useMarkers(request, area.searched);
  const { locate, locating } = useLocate((position) => area.goTo(areaAround(position, AROUND_ME_KM)));
  const [selectedId, setSelectedId] = useState(null);

  const eventMarkers = (data?.events ?? []).map((event) => ({
    id: event.id,
    point: event,
    label: `${event.title}, ${format.price(event.priceCents)}`,
    view: <PricePin price={format.price(event.priceCents)} selected={event.id === selectedId} />,
    raised: event.id === selectedId,
    onPress: () => setSelectedId(event.id),
  }));
  const clusterMarkers = (data?.clusters ?? []).map((cluster) => {
    const id = `${cluster.lat} ${cluster.lng}`;
    return {
      id,
      point: cluster,
      label: format.eventCount(cluster.count),
      view: <CountBubble count={format.cappedCount(cluster.count)} selected={id === selectedId} />,
      centred: true,
      raised: id === selectedId,
      onPress: () => (isOneSpot(cluster) ? setSelectedId(id) : area.goTo(widened(cluster))),
    };
  });
  const markers = [...eventMarkers, ...clusterMarkers];
  const selectedMarker = markers.find(({ id }) => id === selectedId);

  function searchVisibleArea() {
    changeSearch(loosened('radius'));
    area.searchShown();
  }

  function renderHint() {
    if (area.hasMoved) return <Chip icon={RotateCw} label={t('map.searchHere')} onPress={searchVisibleArea} />;
    if (error) return <Chip icon={RotateCw} label={explain(error)} onPress={() => refetch()} />;
    return data && !isFetching && markers.length === 0 && <Tag smoked label={t('map.nothingHere')} />;
  }

  return (
    <View style={styles.fill}>
      <MapView
        area={area.frame}
        markers={markers}
        // The map ends above the tab bar, which would otherwise cover the map provider's attribution.
        style={[styles.map, { marginBottom: bottomClearance - space.s }]}
        onMove={area.onMove}
        onPress={() => setSelectedId(null)}
      />
      <Column centred style={[styles.floating, styles.top]}>
        {renderHint()}
      </Column>
      <Column gap="s" style={[styles.floating, { bottom: bottomClearance + ATTRIBUTION_HEIGHT }]}>
        <IconButton
          icon={LocateFixed}
          label={t('discovery.position.mine')}
          busy={locating}
          style={styles.locate}
          onPress={locate}
        />
        {selectedMarker && <RaisedCards spot={selectedMarker.point} filters={request.filters} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { flex: 1, borderBottomWidth: 1, borderColor: color.hairline },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  top: { top: space.m, paddingHorizontal: space.page },
  locate: { alignSelf: 'flex-end', marginRight: space.page },
});
