export const safetyRoutes = [
  {
    name: 'VerifyIdentity',
    path: 'identity',
    access: 'member',
    preload: true,
    load: () => import('../../screens/safety/VerifyIdentityScreen'),
  },
  { name: 'Staff', path: 'staff/:queue?/:id?', access: 'staff', load: () => import('../../screens/staff/StaffScreen') },
];
