import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {Keychain} from '../PlatformServices';

const service = 'pl.trawers.app.session';

export const nativeKeychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({service});
    return credentials === false ? null : credentials.password;
  },
  async writeSecret(secret) {
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeSecret() {
    await resetGenericPassword({service});
  },
};
