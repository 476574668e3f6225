import { useState } from 'react';
import { useMyPlace, usePoint } from '../location/usePlace';
import { areaAround, holds, isSameArea, MAINLAND } from './areas';

const OVERSEAS_KM = 60;

/**
 * Which part of the map is searched. `frame` is where the app last sent the map, and is searched on arrival. A move
 * by hand is searched only on request.
 */
export function useSearchedArea({ lat, lng, radiusKm }) {
  const home = usePoint(useMyPlace());
  const circle = radiusKm ? `${lat} ${lng} ${radiusKm}` : null;
  const aroundSearch = () => ({ circle, frame: areaAround({ lat, lng }, radiusKm) });
  const country = () => ({ circle, frame: home && !holds(MAINLAND, home) ? areaAround(home, OVERSEAS_KM) : MAINLAND });

  const [view, setView] = useState(circle ? aroundSearch : country);
  if (circle !== view.circle) setView(circle ? aroundSearch() : { ...view, circle });

  return {
    frame: view.frame,
    searched: view.searched,
    // A phone's map reports its first area twice.
    hasMoved: !isSameArea(view.shown, view.searched),
    goTo: (frame) => setView({ circle, frame }),
    onMove: (shown) => setView((last) => ({ searched: shown, ...last, shown })),
    searchShown: () => setView({ ...view, searched: view.shown }),
  };
}
