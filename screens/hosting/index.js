export { default as BecomeOrganiser } from './BecomeOrganiserScreen';
export { default as Dashboard } from './DashboardScreen';
export { default as EventForm } from './EventFormScreen';
export { default as ManageEvent } from './ManageEventScreen';
export { default as Published } from './PublishedScreen';
