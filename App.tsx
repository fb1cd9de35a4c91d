import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui';
import { AppContextProvider } from './src/context/AppContextProvider';
import { ThemeProvider, useTheme } from './src/context/ThemeProvider';
import { ToastProvider } from './src/context/ToastProvider';
import { useAppState } from './src/hooks/useAppState';
import { useLaunch } from './src/hooks/useLaunch';
import { useReminderSync } from './src/hooks/useReminderSync';
// A bare import, so that inline requires do not defer i18next's initialisation.
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LaunchScreen } from './src/screens/launch/LaunchScreen';
import { QuarantineDialog } from './src/screens/launch/QuarantineDialog';
import type { Services } from './src/services';

function AppContent(): ReactElement {
  useLaunch();
  useReminderSync();
  const { isDark } = useTheme();
  const isReady = useAppState(state => state.status === 'ready');
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isReady ? <RootNavigator /> : <LaunchScreen />}
      <QuarantineDialog />
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContextProvider services={services}>
          <ThemeProvider>
            <ToastProvider>
              <AppContent />
            </ToastProvider>
          </ThemeProvider>
        </AppContextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
