import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { Services } from './createServices';
import { PlatformViewsContext } from './hooks/usePlatformViews';
import { ServicesContext } from './hooks/useServices';
import { useServicesQueryClient } from './hooks/useServicesQueryClient';
import type { PlatformViews } from './platform/preview';
import { ThemeProvider } from './theme/ThemeProvider';

type Props = { services: Services; views: PlatformViews };

const routeContext = require.context('../app');

export function AppRoot({ services, views }: Props) {
  const queryClient = useServicesQueryClient(services.events);
  const theme = useStore(services.settings.store, (settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <PlatformViewsContext value={views}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={services.i18n}>
                <ThemeProvider scheme={theme === 'system' ? systemScheme : theme}>
                  <ExpoRoot context={routeContext} />
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </PlatformViewsContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
