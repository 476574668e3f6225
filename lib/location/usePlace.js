import { useMutation } from '@tanstack/react-query';
import { useProfileQuery } from '../account/useAccount';
import { updateStored, useStored } from '../cache/useStored';
import { toastError } from '../feedback/toast';
import { HERE, placeOfTown } from './places';
import { askForPosition } from './position';

/** Where someone looks from: the town they chose, else the device, else their profile's town. Undefined until known. */
export function useMyPlace() {
  const chosen = useStored('town');
  const position = useStored('position');
  const { data: profile, isLoading } = useProfileQuery();
  if (chosen === undefined || position === undefined) return undefined;
  if (chosen || position) return chosen ?? HERE;
  if (isLoading) return undefined;
  return profile ? placeOfTown(profile.town) : null;
}

export const chooseMyPlace = (place) => updateStored('town', () => (place.here ? null : place));

/** A place's `{ lat, lng }`, or null. */
export function usePoint(place) {
  const position = useStored('position');
  if (place?.here) return position ?? null;
  return place ? { lat: place.lat, lng: place.lng } : null;
}

/** For a "My position" button: `{ locate, locating }`. A refusal is explained in a toast. */
export function useLocate(onLocated) {
  const { mutate, isPending } = useMutation({
    mutationFn: askForPosition,
    onSuccess: (position) => position && onLocated(position),
    onError: toastError,
  });
  return { locate: () => mutate(), locating: isPending };
}
