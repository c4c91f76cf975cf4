import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import CrashScreen from './src/components/CrashScreen';
import LaunchScreen from './src/components/LaunchScreen';
import { ServicesContext } from './src/hooks/useServices';
import './src/i18n';
import AppRoot from './src/navigation/AppRoot';
import { createServices } from './src/services';
import { createAppStore } from './src/store';
import { ThemeProvider } from './src/theme';

/**
 * `apiUrl` is the server's address without a trailing slash. `device` holds the
 * adapters that docs/architecture.md lists.
 */
const App = ({ apiUrl, device }) => {
  const [services] = useState(() => createServices({ apiUrl, device }));
  const [{ store, persistor }] = useState(() => createAppStore(services));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <ThemeProvider name="reader">
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={persistor} loading={<LaunchScreen />}>
                <AppRoot />
              </PersistGate>
            </Provider>
          </ServicesContext>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default App;
