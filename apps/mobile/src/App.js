import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ServicesProvider } from './context/ServicesContext';
import { useDirection } from './hooks/useDirection';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';

function AppContent() {
  const isReady = useStartup();
  const direction = useDirection();

  return (
    <GestureHandlerRootView style={[styles.root, { direction }]}>
      {isReady && <RootNavigator />}
    </GestureHandlerRootView>
  );
}

/** `services` outlives this tree, which Android unmounts whenever it destroys the activity. */
export function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </SafeAreaProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
