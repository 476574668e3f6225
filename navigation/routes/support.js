export const supportRoutes = [
  {
    name: 'Support',
    path: 'support',
    access: 'member',
    preload: true,
    load: () => import('../../screens/support/SupportScreen'),
  },
  {
    name: 'NewSupportThread',
    path: 'support/new',
    access: 'member',
    preload: true,
    load: () => import('../../screens/support/NewSupportThreadScreen'),
  },
  {
    name: 'SupportThread',
    path: 'support/:threadId',
    access: 'member',
    preload: true,
    load: () => import('../../screens/support/SupportThreadScreen'),
  },
];
