import { settings } from '../settings';

// Sentry is a quarter of the web build, so a browser fetches it alongside the first screen rather than before it.
function withSentry(act) {
  if (settings.sentryDsn) import('./sentry').then(act, () => {});
}

export const startCrashReports = () => withSentry((sentry) => sentry.startCrashReports());

export const reportCrash = (error) => withSentry((sentry) => sentry.reportCrash(error));
