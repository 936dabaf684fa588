import {createStore} from 'jotai';

import {saveSession} from '@/api/session/credentials';
import type {SessionResponse} from '@/generated';

import {createFakeServices} from './fakeServices';

export const FIRST_SESSION: SessionResponse = {
  token: 'first-token',
  userId: '11111111-1111-4111-8111-111111111111',
  email: 'first@example.test',
};
export const SECOND_SESSION: SessionResponse = {
  token: 'second-token',
  userId: '22222222-2222-4222-8222-222222222222',
  email: 'second@example.test',
};

/** Render options in which `FIRST_SESSION` is signed in. */
export async function createSignedInOptions() {
  const store = createStore();
  const {keychain} = createFakeServices();
  await saveSession(store, keychain, FIRST_SESSION);
  return {store, services: {keychain}};
}
