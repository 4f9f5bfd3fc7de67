import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './src/context/ServicesContext';
import { TickerContext } from './src/context/TickerContext';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/services/types';
import type { AppStore } from './src/state/store';
import { createTicker } from './src/state/ticker';

interface AppProps {
  services: Services;
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  const [ticker] = useState(() => createTicker(store, services.clock));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <TickerContext value={ticker}>
            <services.SafeAreaProvider>
              <AppShell />
            </services.SafeAreaProvider>
          </TickerContext>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
