import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/common';
import { watchDeviceState } from './features/sync/watchDeviceState';
import { ApiUrlContext } from './hooks/useMediaUrl';
import { PlatformContext } from './hooks/usePlatform';
import SessionGate from './navigation/SessionGate';
import { createStore } from './store/createStore';

/** `platform` holds the native capabilities; `apiUrl` is the server's address. */
const App = ({ platform, apiUrl }) => {
  const [store] = useState(() => createStore({ platform, apiUrl }));
  useEffect(() => watchDeviceState(store.dispatch), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <ApiUrlContext value={apiUrl}>
            <Provider store={store}>
              <ErrorBoundary>
                <SessionGate />
              </ErrorBoundary>
            </Provider>
          </ApiUrlContext>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
