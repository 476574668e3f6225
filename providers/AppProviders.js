import { QueryClientProvider } from '@tanstack/react-query';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '../lib/cache/queryClient';
import { store } from '../lib/store/store';
import { paperTheme } from '../lib/theme/paperTheme';
import { paperSettings } from './paperSettings';

export const AppProviders = ({ children }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          {children}
        </PaperProvider>
      </QueryClientProvider>
    </StoreProvider>
  </SafeAreaProvider>
);
