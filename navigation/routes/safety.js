export const safetyRoutes = [
  {
    name: 'VerifyIdentity',
    path: 'identity',
    access: 'member',
    preload: true,
    load: () => import('../../screens/safety/VerifyIdentityScreen'),
  },
];
