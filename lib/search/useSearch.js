import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useStored } from '../cache/useStored';
import { toastError } from '../feedback/toast';
import { askForPosition } from '../location/position';
import { usePoint } from '../location/usePlace';
import { searchChanged, searchStarted, selectSearch } from '../store/searchSlice';
import { store } from '../store/store';
import { loosened, toRequest } from './criteria';
import { fromParams, searchId, toParams } from './searchParams';

export const useSearch = () => useSelector(selectSearch);
export const changeSearch = (change) => store.dispatch(searchChanged(change));
export const startSearch = (criteria) => store.dispatch(searchStarted(criteria));

export const useRequest = (search) => toRequest(search, usePoint(search.place));

/** A link or a saved search can say "near me" on a device whose position is unknown. It is asked for, or dropped. */
export function useSearchPosition({ place }) {
  const isMissing = useStored('position') === null && Boolean(place?.here);
  useEffect(() => {
    if (!isMissing) return;
    askForPosition()
      .catch(toastError)
      .then((position) => position || changeSearch(loosened('radius')));
  }, [isMissing]);
}

let opening = null;

/** What another screen wants of the Search tab when it next opens: `'typing'` or `'filters'`. */
export const searchOpening = {
  ask(wanted) {
    opening = wanted;
  },
  take(offered) {
    if (opening !== offered) return false;
    opening = null;
    return true;
  },
};

/** Keeps the Search tab's address and the search in step, whichever changes. An address with no search changes none. */
export function useSearchAddress() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const search = useSearch();
  const written = useRef(null);
  const inAddress = searchId(fromParams(params));

  useLayoutEffect(() => {
    if (inAddress !== written.current && inAddress !== '{}') startSearch(fromParams(JSON.parse(inAddress)));
  }, [inAddress]);

  useEffect(() => {
    const latest = selectSearch(store.getState());
    written.current = searchId(latest);
    navigation.replaceParams(toParams(latest));
  }, [navigation, search]);
}
