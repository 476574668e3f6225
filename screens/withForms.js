// A browser fetches these as one piece. They share zod and react-hook-form, and Metro loads before Home whatever
// separate pieces share.
export { default as EditProfile } from './account/ProfileFormScreen';
export { default as Welcome } from './account/WelcomeScreen';
export { default as BecomeOrganiser } from './hosting/BecomeOrganiserScreen';
export { default as Dashboard } from './hosting/DashboardScreen';
export { default as EventForm } from './hosting/EventFormScreen';
export { default as ManageEvent } from './hosting/ManageEventScreen';
export { default as Published } from './hosting/PublishedScreen';
export { default as Staff } from './staff/StaffScreen';
