/** The app's providers and navigator, around the services that an entry point hands in. */
import './global.css';
import '@/i18n/locale';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RuntimeProvider } from '@/components/RuntimeProvider';
import { ThemeProvider } from '@/components/Theme';
import { Navigation } from '@/navigation/Navigation';
import { runtimeFor } from '@/runtime/runtime';
import type { Services } from '@/services/services';

// Miners and the database answer without the internet, and a failure is shown, not retried.
const LOCAL_FIRST = { networkMode: 'always', retry: false } as const;

export function createApp(services: Services) {
  const queries = new QueryClient({
    defaultOptions: { queries: LOCAL_FIRST, mutations: LOCAL_FIRST },
  });
  // The database opens while the first screen is being drawn.
  void runtimeFor(services);

  return function App() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queries}>
          <ThemeProvider>
            <RuntimeProvider services={services}>
              <Navigation />
            </RuntimeProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    );
  };
}
