import { createMirror } from '../cache/mirror';
import { fetchFavourites } from './favouritesRepository';

export const {
  useItems: useStoredFavourites,
  useList: useFavourites,
  useUpkeep: useFavouritesUpkeep,
} = createMirror({
  name: 'favourites',
  fetchItems: fetchFavourites,
  // A ticket brings a private event's address, and a refund must take it away again.
  stampOf: ({ favouriteIds, ticketsStamp }) => (favouriteIds.length > 0 ? [...favouriteIds, ticketsStamp].join() : ''),
});
