export const accountRoutes = [
  { name: 'Welcome', path: 'welcome', preload: true, load: () => import('../../screens/account/WelcomeScreen') },
  {
    name: 'EditProfile',
    path: 'profile/edit',
    access: 'member',
    load: () => import('../../screens/account/ProfileFormScreen'),
  },
];
