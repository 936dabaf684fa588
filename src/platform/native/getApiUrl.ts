import Config from 'react-native-config';

export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not set: copy .env.example to .env and rebuild',
    );
  }
  if (!__DEV__ && !Config.API_URL.startsWith('https://')) {
    throw new Error(
      `API_URL must use https in a release build, but is ${Config.API_URL}`,
    );
  }
  return Config.API_URL.replace(/\/+$/, '');
}
