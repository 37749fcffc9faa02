import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
  type Metrics,
} from 'react-native-safe-area-context';
import { ToastHost } from './components/Toast';
import { SubmissionToasts } from './features/contribute/SubmissionToasts';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootStackParamList } from './navigation/types';
import { createQueryClient } from './services/createQueryClient';
import type { Services } from './services/createServices';
import { loadStoredState, startLifecycle } from './services/lifecycle';
import { createThemedStyles, useIsDarkTheme } from './styles/theme';

interface Props {
  services: Services;
  /** Lets the entry point navigate. */
  navigationRef?: NavigationContainerRefWithCurrent<RootStackParamList>;
  initialMetrics?: Metrics | null;
}

export function App({
  services,
  navigationRef,
  initialMetrics = initialWindowMetrics,
}: Props) {
  const styles = useStyles();
  const isDark = useIsDarkTheme();
  const [queryClient] = useState(() => createQueryClient(services.reportError));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadStoredState(services).then(() => setIsLoaded(true));
    return startLifecycle(services);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialMetrics}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              {isLoaded && <RootNavigator navigationRef={navigationRef} />}
              <ToastHost />
              <SubmissionToasts />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
