import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SaveFailureNotifier } from './components/SaveFailureNotifier';
import { LocaleProvider } from './i18n/LocaleProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { ServicesContext, type Services } from './services/services';
import { removeExpiredFiles } from './services/temporaryFiles';
import { useSettings } from './stores/settingsStore';
import { createStores, StoresProvider } from './stores/StoresProvider';
import { useTheme } from './theme/theme';

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services.storage));

  useEffect(() => {
    // A failure leaves only cache files behind, and the next start tries again.
    removeExpiredFiles(services.files).catch(() => {});
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresProvider stores={stores}>
            <LocalizedApp />
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LocalizedApp() {
  const { isDark } = useTheme();
  const languageSetting = useSettings((settings) => settings.language);
  return (
    <LocaleProvider languageSetting={languageSetting}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <SaveFailureNotifier />
    </LocaleProvider>
  );
}
