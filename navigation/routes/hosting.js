import { formRoute } from './formRoute';

export const hostingRoutes = [
  formRoute('BecomeOrganiser', 'hosting/start'),
  formRoute('Dashboard', 'hosting'),
  formRoute('EventForm', 'hosting/edit/:eventId?'),
  formRoute('Published', 'hosting/published/:eventId'),
  formRoute('ManageEvent', 'hosting/events/:eventId'),
];
