import axios, {type AxiosInstance} from 'axios';
import {createContext, useContext} from 'react';

const REQUEST_TIMEOUT_MS = 10_000;

export function createApiClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
}

export const ApiClientContext = createContext<AxiosInstance | null>(null);

export function useApiClient(): AxiosInstance {
  const client = useContext(ApiClientContext);
  if (client === null) {
    throw new Error('useApiClient was called outside ApiClientContext');
  }
  return client;
}
