import { Platform } from 'react-native';
import { loadSheetPanel } from '../components/ui/Sheet';
import { ALL_ROUTES } from './routes';

const AFTER_FIRST_SCREEN_MS = 2500;

/** A browser fetches the other screens once the first is up, so that they open at once, and without a network. */
export function preloadScreens() {
  if (Platform.OS !== 'web') return;
  const loaders = [loadSheetPanel, ...ALL_ROUTES.filter((route) => route.preload).map((route) => route.load)];
  setTimeout(() => Promise.allSettled(loaders.map((load) => load())), AFTER_FIRST_SCREEN_MS);
}
