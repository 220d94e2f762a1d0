import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary/ErrorBoundary';
import { ToastProvider } from './src/components/Toast/ToastProvider';
import { ServicesContext } from './src/hooks/useServices';
import { PreferencesProvider } from './src/navigation/PreferencesProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/createServices';
import { createStore } from './src/store/createStore';

interface Props {
  services: Services;
  /** The safe area until the platform has measured it. */
  initialMetrics?: Metrics | null;
}

export function App({
  services,
  initialMetrics = initialWindowMetrics,
}: Props) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <PreferencesProvider>
              <ErrorBoundary>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </PreferencesProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
