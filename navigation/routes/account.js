import { formRoute } from './formRoute';

export const accountRoutes = [
  formRoute('Welcome', 'welcome', { preload: true }),
  formRoute('EditProfile', 'profile/edit'),
];
