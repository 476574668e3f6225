export const settingsRoutes = [
  {
    name: 'Inbox',
    path: 'inbox',
    access: 'member',
    preload: true,
    load: () => import('../../screens/inbox/InboxScreen'),
  },
  { name: 'Settings', path: 'settings', preload: true, load: () => import('../../screens/settings/SettingsScreen') },
  {
    name: 'BlockedOrganisers',
    path: 'settings/blocked',
    access: 'member',
    load: () => import('../../screens/settings/BlockedOrganisersScreen'),
  },
  { name: 'About', path: 'settings/about', load: () => import('../../screens/settings/AboutScreen') },
  {
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    load: () => import('../../screens/settings/DeleteAccountScreen'),
  },
];
