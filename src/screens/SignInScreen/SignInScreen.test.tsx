import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {renderScreen} from '../../../test/renderWithProviders';

const sendCode: FakeRoute = () => ({data: {resendAfterSeconds: 30}});
const createRefusal =
  (status: number, code: string): FakeRoute =>
  () => ({
    status,
    data: {code, message: '', field: null},
    headers: {'retry-after': '600'},
  });

function requestCode(email: string, routes: Record<string, FakeRoute>) {
  renderScreen('SignIn', {routes});
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

jest.useFakeTimers();

it('accepts an address with capitals and spaces around it', async () => {
  requestCode(' Pilot@Example.com ', {'/auth/code': sendCode});
  expect(await screen.findByText(/code to pilot@example\.com/)).toBeTruthy();
});

it.each([
  ['pilot@example', sendCode, /Enter an address like/],
  ['pilot@example.com', failWithNetworkError, /cannot reach its server/],
  [
    'pilot@example.com',
    createRefusal(429, 'rate_limited'),
    /Try again in 10 min/,
  ],
  [
    'pilot@example.com',
    createRefusal(503, 'mail_unavailable'),
    /could not send the email/,
  ],
])(
  'names the cause when no code is sent (%#)',
  async (email, route, expectedText) => {
    requestCode(email, {'/auth/code': route});
    expect(await screen.findByText(expectedText)).toBeTruthy();
  },
);

it('checks a complete code without a tap, and says when it is wrong', async () => {
  requestCode('pilot@example.com', {
    '/auth/code': sendCode,
    '/auth/verify': createRefusal(400, 'invalid_code'),
  });
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  expect(await screen.findByText(/wrong or has expired/)).toBeTruthy();
});

it('offers a new code when the timer ends', async () => {
  requestCode('pilot@example.com', {'/auth/code': sendCode});
  await screen.findByText('Send a new code in 30 s');
  expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

it('returns to the code that was just sent when the address is unchanged', async () => {
  const server = jest.fn(sendCode);
  requestCode('pilot@example.com', {'/auth/code': server});
  fireEvent.press(
    await screen.findByRole('button', {name: 'Use another address'}),
  );
  fireEvent.press(screen.getByRole('button', {name: 'Send code'}));

  expect(await screen.findByLabelText('Code')).toBeTruthy();
  expect(server).toHaveBeenCalledTimes(1);
});
