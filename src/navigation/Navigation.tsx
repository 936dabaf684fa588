import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {settingsAtom, type Settings} from '@/atoms/settings';

import type {ScreenParams} from './screenParams';
import {SCREEN_LOADERS} from './screens';

type ScreenName = keyof ScreenParams;

const Stack = createNativeStackNavigator<ScreenParams>();

const ROOT_SCREEN_NAMES: ScreenName[] = ['Onboarding', 'Map', 'Fly'];
const DETAIL_SCREEN_NAMES = (
  Object.keys(SCREEN_LOADERS) as ScreenName[]
).filter(name => !ROOT_SCREEN_NAMES.includes(name));

function getRootScreenName(settings: Settings): ScreenName {
  if (
    settings.disclaimerAcceptedAt === null ||
    !settings.isOnboardingComplete
  ) {
    return 'Onboarding';
  }
  return settings.mode === 'FLY' ? 'Fly' : 'Map';
}

export function Navigation(): ReactElement {
  const rootScreenName = getRootScreenName(useAtomValue(settingsAtom));

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen
        name={rootScreenName}
        getComponent={SCREEN_LOADERS[rootScreenName]}
        options={{animation: 'fade'}}
      />
      {DETAIL_SCREEN_NAMES.map(name => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREEN_LOADERS[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
