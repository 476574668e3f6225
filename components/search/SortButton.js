import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyPlace } from '../../lib/location/usePlace';
import { sortInForce, SORTS } from '../../lib/search/criteria';
import { changeSearch } from '../../lib/search/useSearch';
import { PlaceSheet } from '../discovery/PlaceSheet';
import { Button } from '../ui/Button';
import { ChoiceList } from '../ui/ChoiceList';
import { Sheet } from '../ui/Sheet';

export function SortButton({ search }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.sort' });
  const [choosing, setChoosing] = useState(false);
  const [pickingPlace, setPickingPlace] = useState(false);
  const myPlace = useMyPlace();
  const current = sortInForce(search);
  const offered = SORTS.filter((sort) => sort !== 'relevance' || search.text.trim());

  function apply(change) {
    changeSearch(change);
    setChoosing(false);
  }

  function choose(sort) {
    const place = search.place ?? myPlace;
    if (sort !== 'distance') apply({ sort });
    else if (place) apply({ sort, place });
    else setPickingPlace(true);
  }

  return (
    <>
      <Button
        kind="plain"
        small
        icon={ArrowDownUp}
        label={t(current)}
        aria-label={`${t('title')} ${t(current)}`}
        onPress={() => setChoosing(true)}
      />
      <Sheet title={t('title')} visible={choosing} onClose={() => setChoosing(false)}>
        <ChoiceList
          label={t('title')}
          options={offered.map((value) => ({ value, label: t(value) }))}
          value={current}
          onChange={choose}
        />
        <PlaceSheet
          visible={pickingPlace}
          onPick={(place) => apply({ sort: 'distance', place })}
          onClose={() => setPickingPlace(false)}
        />
      </Sheet>
    </>
  );
}
