import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../lib/format/useFormat';
import { placeName } from '../../../lib/location/places';
import { DEFAULT_RADIUS_KM, loosened, RADII_KM } from '../../../lib/search/criteria';
import { townLabel } from '../../../lib/towns/townLabel';
import { PlaceSheet } from '../../discovery/PlaceSheet';
import { Column } from '../../ui/Layout';
import { LinkRow } from '../../ui/LinkRow';
import { PickerField } from '../../ui/PickerField';
import { FilterGroup, StepSlider } from './FilterGroup';

export function WhereFilter({ draft: { place, radiusKm }, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const allFrance = t('discovery.allFrance');
  const distance = t('discovery.sort.distance');
  const reading = radiusKm ? t('discovery.none.upTo', { limit: format.distance(radiusKm) }) : allFrance;

  function searchEverywhere() {
    onChange(loosened('radius'));
    setPicking(false);
  }

  return (
    <Column gap="l">
      <PickerField
        label={t('discovery.filters.where')}
        labelVariant="strong"
        icon={MapPin}
        value={place && (place.here ? placeName(place, t) : townLabel(place))}
        placeholder={allFrance}
        onPress={() => setPicking(true)}
      />
      {place && (
        <FilterGroup title={distance} reading={reading}>
          <StepSlider
            label={distance}
            reading={reading}
            steps={RADII_KM}
            value={radiusKm}
            ends={[format.distance(RADII_KM[0]), allFrance]}
            onChange={(km) => onChange({ radiusKm: km })}
          />
        </FilterGroup>
      )}
      <PlaceSheet
        visible={picking}
        onPick={(picked) => onChange({ place: picked, radiusKm: radiusKm ?? DEFAULT_RADIUS_KM })}
        onClose={() => setPicking(false)}
      >
        <LinkRow icon={MapIcon} tone="link" title={allFrance} arrow={null} onPress={searchEverywhere} />
      </PlaceSheet>
    </Column>
  );
}
