import { POSTERS } from '../../assets/posters';
import { publicPictureUrl } from '../images/imagesRepository';

// For a draft with no theme yet, or a poster drawn after this version of the app.
const FALLBACK_POSTER = 'drinks-1';

/** A cover is stored twice: at its path, and smaller at this one. */
export const cardPathOf = (coverPath) => coverPath.replace('.jpg', '-card.jpg');

/** A theme's first poster, in the shape of an event's cover. */
export const themeCover = (slug) => ({ poster: `${slug}-1` });

/** An image source for an event, in the `'card'` or the `'full'` size. */
export function coverSource({ coverPath, poster }, size) {
  if (!coverPath) return (POSTERS[poster] ?? POSTERS[FALLBACK_POSTER])[size];
  return { uri: publicPictureUrl('covers', size === 'card' ? cardPathOf(coverPath) : coverPath) };
}
