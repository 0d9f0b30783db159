import { useState, type ComponentType } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmationProvider } from './components/ConfirmationProvider';
import { ToastProvider } from './components/ToastProvider';
import { AppRuntimeContext, type AppRuntime } from './hooks/useAppRuntime';
import { EnvironmentProvider, useEnvironment } from './hooks/useEnvironment';
import { LexiconCatalog } from './lexicon/LexiconCatalog';
import { AppNavigation } from './navigation/AppNavigation';
import { SchemeImportProvider } from './screens/schemes/import/SchemeImportProvider';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import type { AppServices } from './services/Services';
import { openAppStorage } from './storage/openAppStorage';
import { StorageError, toStorageError } from './storage/StorageError';
import { createAppStore, type AppStore } from './store/createAppStore';

interface OpenedApp {
  runtime: AppRuntime;
  store: AppStore;
}

function openApp(services: AppServices): OpenedApp | StorageError {
  try {
    const storage = openAppStorage(services);
    return {
      runtime: {
        services,
        storage,
        lexicons: new LexiconCatalog(services.mappedFiles),
      },
      store: createAppStore({ storage, systemSetup: services.systemSetup }),
    };
  } catch (error) {
    return toStorageError(error);
  }
}

function App({ services }: { services: AppServices }) {
  const [app, setApp] = useState(() => openApp(services));
  if (app instanceof StorageError) {
    return (
      <StorageErrorScreen
        reason={app.reason}
        services={services}
        onRetry={() => setApp(openApp(services))}
      />
    );
  }
  return (
    <AppRuntimeContext value={app.runtime}>
      <StoreProvider store={app.store}>
        <ToastProvider>
          <SchemeImportProvider>
            <AppNavigation />
          </SchemeImportProvider>
        </ToastProvider>
      </StoreProvider>
    </AppRuntimeContext>
  );
}

function ThemedStatusBar() {
  const { colorScheme } = useEnvironment();
  return (
    <StatusBar
      barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}

export function createAppRoot(services: AppServices): ComponentType {
  return function AppRoot() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <EnvironmentProvider source={services.environment}>
            <ThemedStatusBar />
            <ConfirmationProvider>
              <App services={services} />
            </ConfirmationProvider>
          </EnvironmentProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
