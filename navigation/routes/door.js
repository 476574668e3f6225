export const doorRoutes = [
  { name: 'Scanner', path: 'door/:eventId', access: 'member', load: () => import('../../screens/door/ScannerScreen') },
  {
    name: 'Attendees',
    path: 'door/:eventId/attendees',
    access: 'member',
    load: () => import('../../screens/door/AttendeesScreen'),
  },
];
