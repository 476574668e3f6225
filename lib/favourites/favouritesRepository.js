import { rpc } from '../backend/requests';

export const saveFavourite = (eventId, saved) => rpc('set_favourite', { event_id: eventId, saved });

export const fetchFavourites = () => rpc('my_favourites');
