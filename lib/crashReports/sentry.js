import { captureException, init } from '@sentry/react-native';
import { settings } from '../settings';
import { scrub } from './scrub';

export function startCrashReports() {
  init({
    dsn: settings.sentryDsn,
    enabled: Boolean(settings.sentryDsn),
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // iOS notes every request's address, a signed picture's included, and sends a native crash without `beforeSend`.
    enableNetworkBreadcrumbs: false,
    beforeSend: scrub,
    // The console's arguments can be anything at all.
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === 'console' ? null : scrub(breadcrumb)),
  });
}

export function reportCrash(error) {
  captureException(error);
}
