import { Platform } from 'react-native';
import { SheetPanel } from '../components/ui/Sheet';
import { screens } from './routeComponents';
import { ALL_ROUTES } from './routes';

const AFTER_FIRST_SCREEN_MS = 2000;
const BREATH_MS = 60;

const pause = (millis) => new Promise((resolve) => setTimeout(resolve, millis));

/** A browser fetches the other screens once the first is up, so that they open at once, and without a network. */
export async function preloadScreens() {
  if (Platform.OS !== 'web') return;
  const pieces = [...ALL_ROUTES.filter((route) => route.preload).map(({ name }) => screens[name]), SheetPanel];
  await pause(AFTER_FIRST_SCREEN_MS);
  // One at a time, so that a tap can get through between two.
  for (const piece of pieces)
    await piece.preload().then(
      () => pause(BREATH_MS),
      () => {},
    );
}
