import Config from 'react-native-config';

import {getApiUrl} from './getApiUrl';

jest.mock('react-native-config', () => ({}));

afterEach(() => {
  global.__DEV__ = true;
});

it('drops a trailing slash', () => {
  Config.API_URL = 'https://api.test/';

  expect(getApiUrl()).toBe('https://api.test');
});

it('refuses plain HTTP in a release build', () => {
  Config.API_URL = 'http://api.test';
  global.__DEV__ = false;

  expect(getApiUrl).toThrow('must use https');
});
