import {PortalProvider} from '@gorhom/portal';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {useAtomValue} from 'jotai';
import {
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ApiClientContext} from '@/api/apiClient';
import {createQueryClient} from '@/api/queryClient';
import {settingsAtom} from '@/atoms/settings';
import {i18n, resolveLanguage} from '@/i18n';
import type {PlatformServices} from '@/platform/PlatformServices';
import {PlatformServicesContext} from '@/platform/PlatformServicesContext';
import {DARK_COLORS, LIGHT_COLORS, ThemeProvider} from '@/theme';

interface AppProvidersProps {
  services: PlatformServices;
  apiClient: AxiosInstance;
  children: ReactNode;
}

export function AppProviders({
  services,
  apiClient,
  children,
}: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const {language, theme} = useAtomValue(settingsAtom);
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';

  useLayoutEffect(() => {
    void i18n.changeLanguage(resolveLanguage(language));
  }, [language]);

  useLayoutEffect(() => services.setColorScheme(theme), [services, theme]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const {background} = isDark ? DARK_COLORS : LIGHT_COLORS;
    return {...baseTheme, colors: {...baseTheme.colors, background}};
  }, [isDark]);

  return (
    <PlatformServicesContext value={services}>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView style={{flex: 1}}>
            <SafeAreaProvider>
              <ThemeProvider isDark={isDark}>
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                <RootSiblingParent>
                  <NavigationContainer theme={navigationTheme}>
                    <PortalProvider>{children}</PortalProvider>
                  </NavigationContainer>
                </RootSiblingParent>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ApiClientContext>
    </PlatformServicesContext>
  );
}
