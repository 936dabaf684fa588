import {act, screen} from '@testing-library/react-native';

import {settingsAtom} from '@/atoms/settings';
import {Navigation} from '@/navigation/Navigation';

import {renderWithProviders} from '../../test/renderWithProviders';
import {createSignedInOptions} from '../../test/signedInUser';
import {useSession} from './useSession';

jest.mock('@/navigation/screens', () => {
  const loadEmptyScreen = () => EmptyScreen;
  const EmptyScreen = () => null;
  return {
    SCREEN_LOADERS: {
      Map: loadEmptyScreen,
      Fly: loadEmptyScreen,
      SignIn: () => require('@/screens/SignInScreen').default,
    },
  };
});

function SessionTask() {
  useSession();
  return null;
}

it('defers the sign-in screen after a 401 until Fly mode ends', async () => {
  const options = await createSignedInOptions();
  options.store.set(settingsAtom, {
    disclaimerAcceptedAt: new Date().toISOString(),
    isOnboardingComplete: true,
    mode: 'FLY',
  });
  const {apiClient, store} = renderWithProviders(
    <>
      <SessionTask />
      <Navigation />
    </>,
    {...options, routes: {'/fuel-reports': () => ({status: 401})}},
  );

  await act(() =>
    expect(apiClient.post('/fuel-reports')).rejects.toThrow('401'),
  );
  expect(screen.queryByText(/Your session has ended/)).toBeNull();

  act(() => store.set(settingsAtom, {mode: 'PLAN'}));
  expect(await screen.findByText(/Your session has ended/)).toBeTruthy();
});
