import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashScreen from './src/components/CrashScreen';
import LaunchGate from './src/components/LaunchGate';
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
  const [{ store, readLargeValues }] = useState(() => createAppStore(services));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <ThemeProvider name="reader">
        {/* If the stored crop list caused the error, the bundle replaces it. */}
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={readLargeValues}
        >
          <ServicesContext value={services}>
            <Provider store={store}>
              <LaunchGate readLargeValues={readLargeValues}>
                <AppRoot />
              </LaunchGate>
            </Provider>
          </ServicesContext>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default App;
