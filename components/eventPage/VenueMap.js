import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { areaAround } from '../../lib/map/areas';
import { space } from '../../lib/theme/tokens';
import { MapView } from '../map/MapView';
import { VenuePin } from '../map/Pins';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';

const STREETS_KM = 0.4;
const TOWN_KM = 5;

/** The venue under a pin. Without its exact point, the town and no pin. */
export function VenueMap({ event: { venue, town } }) {
  const { t } = useTranslation();
  const isExact = Boolean(venue) && !venue.approximate;
  const { lat, lng } = isExact ? venue : town;
  const area = useMemo(() => areaAround({ lat, lng }, isExact ? STREETS_KM : TOWN_KM), [lat, lng, isExact]);
  return (
    <Card padding={null}>
      <MapView
        still
        area={area}
        markers={isExact ? [{ id: 'venue', point: venue, view: <VenuePin /> }] : []}
        style={styles.map}
      />
      {!isExact && <Tag smoked label={t('event.approximate')} style={styles.note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 170 },
  // Apple Maps and Google Maps draw their attribution along the bottom edge.
  note: { position: 'absolute', left: space.s, top: space.s },
});
