import { StyleSheet, View } from 'react-native';
import { mapColor } from '../../../lib/theme/tokens';
import { useTownsToLabel } from '../../../lib/towns/useTownsToLabel';
import { Text } from '../../ui/Text';
import { LeafletMarker } from './LeafletMarker';

// The towns come largest first. Each is a glow, as seen from the sky at night.
const glowSize = (rank) => 44 + 150 / (rank + 1.4);

/** Names the towns of a map that has no tiles. */
export function TownNames({ map, area }) {
  return useTownsToLabel(area).map((town, rank) => {
    const view = (
      <View style={styles.town}>
        <View style={[styles.glow, { width: glowSize(rank), height: glowSize(rank) }]} />
        <Text variant={rank === 0 ? 'labelStrong' : 'small'} tone="secondary">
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
