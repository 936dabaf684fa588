import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render, renderHook} from '@testing-library/react-native';
import {createStore, Provider} from 'jotai';
import type {ReactElement, ReactNode} from 'react';

import {AppProviders} from '@/AppProviders';
import type {ScreenParams} from '@/navigation/screenParams';
import {SCREEN_LOADERS} from '@/navigation/screens';
import type {PlatformServices} from '@/platform/PlatformServices';

import {createFakeApiClient, type FakeRoute} from './fakeApiClient';
import {createFakeServices} from './fakeServices';

const Stack = createNativeStackNavigator();

/** A new store reads MMKV again, so a second render in one test is a restart of the app. */
interface RenderOptions {
  services?: Partial<PlatformServices>;
  routes?: Record<string, FakeRoute>;
  store?: ReturnType<typeof createStore>;
}

function createEnvironment({
  services: overrides,
  routes,
  store = createStore(),
}: RenderOptions) {
  const services = createFakeServices(overrides);
  const apiClient = createFakeApiClient(routes);
  const wrapper = ({children}: {children: ReactNode}) => (
    <Provider store={store}>
      <AppProviders services={services} apiClient={apiClient}>
        {children}
      </AppProviders>
    </Provider>
  );
  return {services, apiClient, store, wrapper};
}

export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const environment = createEnvironment(options);
  return {...environment, ...render(element, {wrapper: environment.wrapper})};
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const environment = createEnvironment(options);
  return {
    ...environment,
    ...renderHook(useHook, {wrapper: environment.wrapper}),
  };
}

/** Opens one screen in a stack that holds all the others. */
export function renderScreen<Name extends keyof ScreenParams>(
  name: Name,
  options: RenderOptions & {params?: ScreenParams[Name]} = {},
) {
  return renderWithProviders(
    <Stack.Navigator
      initialRouteName={name}
      screenOptions={{headerShown: false}}>
      {Object.entries(SCREEN_LOADERS).map(([screenName, loadScreen]) => (
        <Stack.Screen
          key={screenName}
          name={screenName}
          getComponent={loadScreen}
          initialParams={screenName === name ? options.params : undefined}
        />
      ))}
    </Stack.Navigator>,
    options,
  );
}
