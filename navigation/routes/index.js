import HomeScreen from '../../screens/discovery/HomeScreen';
import NotFoundScreen from '../../screens/NotFoundScreen';
import { accountRoutes } from './account';
import { doorRoutes } from './door';
import { eventRoutes } from './events';
import { hostingRoutes } from './hosting';
import { safetyRoutes } from './safety';
import { settingsRoutes } from './settings';
import { supportRoutes } from './support';
import { ticketRoutes } from './tickets';

// A route is `{ name, path, load }`. `path` is as React Navigation's linking takes it. It may add:
// - `access`: 'member' or 'staff';
// - `preload`: a browser fetches it ahead of need, which guests' screens do;
// - `options` for the stack.

/** The first tab is a stack, so that a theme keeps the tab bar. */
export const BROWSE_ROUTES = [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'Theme', path: 'themes/:slug', preload: true, load: () => import('../../screens/discovery/ThemeScreen') },
];

export const TAB_ROUTES = [
  { name: 'Search', path: 'search', preload: true, load: () => import('../../screens/discovery/SearchScreen') },
  {
    name: 'Tickets',
    path: 'tickets',
    access: 'member',
    preload: true,
    load: () => import('../../screens/tickets/MyTicketsScreen'),
  },
  {
    name: 'Favourites',
    path: 'favourites',
    access: 'member',
    preload: true,
    load: () => import('../../screens/discovery/FavouritesScreen'),
  },
  { name: 'Profile', path: 'profile', preload: true, load: () => import('../../screens/account/ProfileScreen') },
];

export const PUSHED_ROUTES = [
  ...accountRoutes,
  ...eventRoutes,
  ...ticketRoutes,
  ...hostingRoutes,
  ...doorRoutes,
  ...settingsRoutes,
  ...supportRoutes,
  ...safetyRoutes,
  { name: 'NotFound', path: '*', component: NotFoundScreen },
];

export const ALL_ROUTES = [...BROWSE_ROUTES, ...TAB_ROUTES, ...PUSHED_ROUTES];
