import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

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

// React Query notifies its observers from a timer, which can fire between a test's awaits.
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(() => {
  userStorage.clearAll();
  cacheStorage.clearAll();
});
