import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { settings } from '../lib/settings';
import { selectWelcomed } from '../lib/store/sessionSlice';
import { store } from '../lib/store/store';
import { BACK_FROM_PAYMENT } from '../supabase/functions/_shared/rules/appLinks';
import { consumeLaunchUrl, subscribeToUrls } from './incomingUrls';
import { BROWSE_ROUTES, PUSHED_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const links = {
  prefixes: [createURL('/'), 'lampion://', settings.webUrl].filter(Boolean),
  getInitialURL: consumeLaunchUrl,
  subscribe: subscribeToUrls,
  filter: (url) => !url.startsWith(BACK_FROM_PAYMENT),
  config: {
    // Whatever a link opens has Home behind it, for Back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Browse: { initialRouteName: 'Home', screens: pathsOf(BROWSE_ROUTES) }, ...pathsOf(TAB_ROUTES) },
      },
      ...pathsOf(PUSHED_ROUTES),
    },
  },
  getStateFromPath(path, config) {
    const isFirstVisit = /^\/?(\?|$)/.test(path) && !selectWelcomed(store.getState());
    return isFirstVisit ? { routes: [{ name: 'Welcome' }] } : getStateFromPath(path, config);
  },
};
