import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHost from './src/components/common/ToastHost.js';
import { ServicesContext } from './src/context/ServicesContext.js';
import RootNavigator from './src/screens/navigation/RootNavigator.js';
import { paperTheme } from './src/styles/theme.js';

// Offline, a query fails and shows its error state instead of pausing behind a spinner.
const QUERY_OPTIONS = { queries: { networkMode: 'always', refetchOnReconnect: true, retry: false } };

/** @param {{ services: import('./src/context/ServicesContext.js').Services }} props */
function App({ services }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  useEffect(
    () => services.connectivity.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
    [services],
  );

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="dark" />
              <RootNavigator />
              <ToastHost />
            </PaperProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

export default App;
