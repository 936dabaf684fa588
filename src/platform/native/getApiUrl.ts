import Config from 'react-native-config';

export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not set: copy .env.example to .env and rebuild',
    );
  }
  return Config.API_URL.replace(/\/+$/, '');
}
