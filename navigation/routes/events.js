import { withoutPadding } from '../../lib/sharing/readLink';

const eventPage = { preload: true, load: () => import('../../screens/discovery/EventScreen') };

export const eventRoutes = [
  { name: 'Event', path: { path: 'e/:eventId', parse: { eventId: withoutPadding } }, ...eventPage },
  { name: 'Invitation', path: { path: 'i/:token', parse: { token: withoutPadding } }, ...eventPage },
  { name: 'Organiser', path: 'organisers/:organiserId', load: () => import('../../screens/discovery/OrganiserScreen') },
];
