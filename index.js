import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './lib/crashReports/crashReports';

startCrashReports();
registerRootComponent(App);
