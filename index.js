import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './lib/crashReports/crashReports';
import { confirmInBrowser } from './lib/payments/confirmInBrowser';

startCrashReports();
registerRootComponent(() => <App confirm={confirmInBrowser} />);
