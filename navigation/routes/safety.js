import { formRoute } from './formRoute';

export const safetyRoutes = [
  {
    name: 'VerifyIdentity',
    path: 'identity',
    access: 'member',
    preload: true,
    load: () => import('../../screens/safety/VerifyIdentityScreen'),
  },
  formRoute('Staff', 'staff/:queue?/:id?', { access: 'staff' }),
];
