import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {nativeKeychain} from './nativeKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('reads an empty keychain as null', async () => {
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await nativeKeychain.readSecret()).toBeNull();
});

it('keeps the secret out of backups', async () => {
  await nativeKeychain.writeSecret('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
  );
});
