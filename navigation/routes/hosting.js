const PATHS = {
  BecomeOrganiser: 'hosting/start',
  Dashboard: 'hosting',
  EventForm: 'hosting/edit/:eventId?',
  Published: 'hosting/published/:eventId',
  ManageEvent: 'hosting/events/:eventId',
};

// These screens load as one piece, since whatever separate pieces share is loaded before Home.
export const hostingRoutes = Object.entries(PATHS).map(([name, path]) => ({
  name,
  path,
  access: 'member',
  load: async () => ({ default: (await import('../../screens/hosting'))[name] }),
}));
