import { bounds } from 'leaflet';
import { StyleSheet, View } from 'react-native';
import { mapColor } from '../../../lib/theme/tokens';
import { useTownsToLabel } from '../../../lib/towns/useTownsToLabel';
import { Text } from '../../ui/Text';
import { LeafletMarker } from './LeafletMarker';

const HALF_A_LETTER = 3.6;
const HALF_A_LINE = 8;
const HALF_A_MARKER = 20;
const DROPS = [0, 16, 32, -32];

const boxAround = (centre, reach) => bounds(centre.subtract(reach), centre.add(reach));

/** The towns whose names fit on the map, each with the `drop` that clears the markers and the larger towns' names. */
function legibleOn(map, towns, markers) {
  const frame = bounds([0, 0], map.getSize());
  const at = (point, drop) => map.latLngToContainerPoint(point).add([0, drop]);
  const taken = markers.map(({ point, centred }) =>
    boxAround(at(point, centred ? 0 : -HALF_A_MARKER), [HALF_A_MARKER, HALF_A_MARKER]),
  );
  return towns.flatMap((town) => {
    const boxAt = (drop) => boxAround(at(town, drop), [town.name.length * HALF_A_LETTER, HALF_A_LINE]);
    const drop = DROPS.find((by) => frame.contains(boxAt(by)) && !taken.some((other) => other.intersects(boxAt(by))));
    if (drop === undefined) return [];
    taken.push(boxAt(drop));
    return { ...town, drop };
  });
}

// The towns come largest first. Each is a glow, as seen from the sky at night.
const glowSize = (rank) => 44 + 150 / (rank + 1.4);

/** Names the towns of a map that has no tiles. */
export function TownNames({ map, area, markers }) {
  return legibleOn(map, useTownsToLabel(area), markers).map((town, rank) => {
    const view = (
      <View style={styles.town}>
        <View style={[styles.glow, { width: glowSize(rank), height: glowSize(rank) }]} />
        <Text variant="small" tone="secondary" style={{ top: town.drop }}>
          {town.name}
        </Text>
      </View>
    );
    return <LeafletMarker key={town.code} map={map} point={town} pane="shadowPane" centred view={view} />;
  });
}

const styles = StyleSheet.create({
  town: { alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', backgroundImage: `radial-gradient(closest-side, ${mapColor.glow}, transparent)` },
});
