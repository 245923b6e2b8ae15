import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { TranslatorProvider } from './components/TranslatorProvider';
import { useEntitlementSync } from './hooks/useEntitlementSync';
import { useSchemaPreload } from './hooks/useSchemaPreload';
import { ServicesContext } from './hooks/useServices';
import { useTodaySync } from './hooks/useTodaySync';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { StartupGate } from './screens/startup/StartupGate';
import { DomTaskHost } from './services/domTasks/DomTaskHost';
import type { Services } from './services/services';
import { createStore } from './store/createStore';
import { ThemeProvider } from './theme/ThemeProvider';

/** The part of the app that runs once the stored state is loaded. */
function LoadedApp(): ReactNode {
  useTodaySync();
  useEntitlementSync();
  useSchemaPreload();
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <TranslatorProvider>
                <ThemeProvider>
                  <StartupGate>
                    <ErrorBoundary>
                      <LoadedApp />
                    </ErrorBoundary>
                  </StartupGate>
                </ThemeProvider>
              </TranslatorProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
          <DomTaskHost runner={services.domTaskRunner} />
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
