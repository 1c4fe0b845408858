import React, {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import ErrorBoundary from './src/components/ErrorBoundary';
import {AppThemeProvider} from './src/context/AppThemeProvider';
import {BusyProvider} from './src/context/BusyContext';
import {DialogProvider} from './src/context/DialogContext';
import {ServicesContext} from './src/context/ServicesContext';
import Root from './src/navigation';
import RenderErrorScreen from './src/screens/recovery/RenderErrorScreen';
import type {AppServices} from './src/services/types';
import {createAppStore, type AppStore} from './src/store/createAppStore';
import {selectStatus} from './src/store/selectors';
import {loadDrawer} from './src/store/storageThunks';

interface AppProps {
  services: AppServices;
  /** A store that outlives this component. Without it, each mount is a new launch. */
  store?: AppStore;
}

const App: React.FC<AppProps> = ({services, store: retainedStore}) => {
  const [store] = useState(() => retainedStore ?? createAppStore(services));

  useEffect(() => {
    if (selectStatus(store.getState()).loadStatus === 'loading') {
      store.dispatch(loadDrawer());
    }
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <AppThemeProvider>
              <DialogProvider>
                <BusyProvider>
                  <ErrorBoundary Fallback={RenderErrorScreen}>
                    <Root />
                  </ErrorBoundary>
                </BusyProvider>
              </DialogProvider>
            </AppThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
