import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {ErrorBoundary, ToastProvider} from 'src/components/common';
import {DeviceContext, type Device} from 'src/device';
import {AppearanceStoreContext} from 'src/hooks/useAppearance';
import {useQueryClientInstance} from 'src/hooks/useQueryClientInstance';
import {SessionStoreContext} from 'src/hooks/useSession';
import {BackendContext, type Backend} from 'src/networking/backend';
import {SessionRouter} from 'src/routes/SessionRouter';
import {createAppearanceStore} from 'src/store/appearanceStore';
import {createSessionStore} from 'src/store/sessionStore';
import {ThemeProvider} from 'src/theme';

/** The entry point creates both once. */
export interface AppProps {
  device: Device;
  backend: Backend;
}

export function App({device, backend}: AppProps): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(device));
  const [appearanceStore] = useState(() => createAppearanceStore(device.storage));
  const queryClient = useQueryClientInstance();
  const themePreference = useStore(appearanceStore, state => state.preference);
  useEffect(() => {
    device.appearance.setColorScheme(themePreference === 'system' ? null : themePreference);
  }, [device, themePreference]);

  return (
    <DeviceContext value={device}>
      <BackendContext value={backend}>
        <SessionStoreContext value={sessionStore}>
          <AppearanceStoreContext value={appearanceStore}>
            <QueryClientProvider client={queryClient}>
              <GestureHandlerRootView style={styles.root}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <ThemeProvider preference={themePreference}>
                    <ToastProvider>
                      <ErrorBoundary>
                        <SessionRouter />
                      </ErrorBoundary>
                    </ToastProvider>
                  </ThemeProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </QueryClientProvider>
          </AppearanceStoreContext>
        </SessionStoreContext>
      </BackendContext>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
