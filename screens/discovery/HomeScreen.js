import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { HomeHeader } from '../../components/discovery/HomeHeader';
import { HomeRows } from '../../components/discovery/HomeRows';
import { PlaceSheet } from '../../components/discovery/PlaceSheet';
import { Bone, RowBones } from '../../components/ui/Placeholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { refreshAccount } from '../../lib/account/useAccount';
import { useHome } from '../../lib/discovery/useHome';
import { chooseMyPlace, useMyPlace } from '../../lib/location/usePlace';
import { startSearch } from '../../lib/search/useSearch';

const BONES = (
  <>
    <Bone width={140} height={24} />
    <Bone height={220} round="large" />
    <RowBones rows={2} />
  </>
);

export default function HomeScreen({ navigation }) {
  const place = useMyPlace();
  const home = useHome(place);
  const [pickingPlace, setPickingPlace] = useState(false);
  const scroller = useRef(null);
  useScrollToTop(scroller);

  function searchAround(criteria) {
    startSearch({ place: place ?? null, radiusKm: home.data?.nearby?.radiusKm ?? null, ...criteria });
    navigation.navigate('Search');
  }

  const changePlace = () => setPickingPlace(true);
  return (
    <Screen
      header={false}
      width="grid"
      scrollRef={scroller}
      onRefresh={() => Promise.all([home.refetch(), refreshAccount()])}
    >
      <HomeHeader place={place} onChangePlace={changePlace} onShortcut={searchAround} />
      <QueryState query={home} placeholder={BONES}>
        {(rows) => <HomeRows home={rows} onSearch={searchAround} onChangePlace={changePlace} />}
      </QueryState>
      <PlaceSheet visible={pickingPlace} onPick={chooseMyPlace} onClose={() => setPickingPlace(false)} />
    </Screen>
  );
}
