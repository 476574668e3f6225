import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../lib/account/useAccount';
import { HERE, placeOfTown } from '../../lib/location/places';
import { useLocate } from '../../lib/location/usePlace';
import { townLabel } from '../../lib/towns/townLabel';
import { TownSheet } from '../towns/TownSheet';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';

/** Picks the device's position, one's own town, or any other. `children` are further rows to offer. */
export function PlaceSheet({ visible, onPick, onClose, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.position' });
  const ownTown = useProfile()?.town;

  function pick(place) {
    onPick(place);
    onClose();
  }
  const { locate, locating } = useLocate(() => pick(HERE));

  return (
    <TownSheet title={t('where')} visible={visible} onPick={(town) => onPick(placeOfTown(town))} onClose={onClose}>
      <RowGroup>
        <LinkRow icon={LocateFixed} tone="link" title={t('mine')} detail={t('rounded')} arrow={null} onPress={locate}>
          {locating && <Spinner size={18} />}
        </LinkRow>
        {ownTown && (
          <LinkRow
            icon={House}
            tone="link"
            title={townLabel(ownTown)}
            detail={t('ownTown')}
            arrow={null}
            onPress={() => pick(placeOfTown(ownTown))}
          />
        )}
        {children}
      </RowGroup>
    </TownSheet>
  );
}
