import {configure} from '@testing-library/react-native';

import {cacheStorage, userStorage} from '@/utils/storage';

// Under Jest, MMKV uses its own in-memory store and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A screen's first render also transforms its modules, which takes seconds on a small machine.
configure({asyncUtilTimeout: 30_000});

beforeEach(() => {
  userStorage.clearAll();
  cacheStorage.clearAll();
});
