import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { Feedback } from './components/ui/Feedback';
import { reportCrash } from './lib/crashReports/crashReports';
import { ConfirmPayment } from './lib/payments/ConfirmPayment';
import { missingSettings } from './lib/settings';
import { AppNavigation } from './navigation/AppNavigation';
import { AppProviders } from './providers/AppProviders';
import { BackgroundWork } from './providers/BackgroundWork';
import { useLaunch } from './providers/useLaunch';
import { CrashScreen } from './screens/CrashScreen';
import { MissingSettingsScreen } from './screens/MissingSettingsScreen';

/** `confirm` lets a buyer pay (see lib/payments). `children` are whatever that needs drawn over the app. */
export default function App({ confirm, children }) {
  if (!useLaunch()) return null;
  return (
    <AppProviders>
      <StatusBar style="light" />
      {missingSettings.length > 0 ? (
        <MissingSettingsScreen names={missingSettings} />
      ) : (
        <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
          <BackgroundWork />
          <ConfirmPayment value={confirm}>
            <AppNavigation />
          </ConfirmPayment>
          {children}
          <Feedback layer="app" />
        </ErrorBoundary>
      )}
    </AppProviders>
  );
}
