import {createStore} from 'jotai';
import {z} from 'zod';

import {userStorage} from '@/utils/storage';

import {createPersistedAtom, createPersistedListAtom} from './persistedAtoms';
import {countQuarantinedRecords} from './storedRecords';

const listAtom = createPersistedListAtom(
  'items',
  z.object({id: z.string(), name: z.string()}),
);
const countAtom = createPersistedAtom('count', z.number(), 0);
const [first, second, third] = ['z', 'y', 'x'].map(id => ({
  id,
  name: `item ${id}`,
}));
const NEWER_RECORD = JSON.stringify({
  version: 2,
  index: 1,
  value: {id: 'y', title: 'renamed field'},
});

it('restores a list in its order after a restart', () => {
  const store = createStore();
  store.set(listAtom, [first, second, third]);
  store.set(listAtom, [third, first]);

  expect(createStore().get(listAtom)).toEqual([third, first]);
});

it('loads the other items when one record is corrupt', () => {
  createStore().set(listAtom, [first, second, third]);
  userStorage.set('items/y', '{"version":1,"ind');

  expect(createStore().get(listAtom)).toEqual([first, third]);
  expect(countQuarantinedRecords()).toBe(1);
});

it('leaves a record of a newer version untouched when the list is saved', () => {
  createStore().set(listAtom, [first]);
  userStorage.set('items/y', NEWER_RECORD);

  createStore().set(listAtom, items => [...items, third]);

  expect(createStore().get(listAtom)).toEqual([first, third]);
  expect(userStorage.getString('items/y')).toBe(NEWER_RECORD);
});

it('keeps an unreadable value in quarantine when it is overwritten', () => {
  userStorage.set('count', NEWER_RECORD);

  createStore().set(countAtom, 5);

  expect(userStorage.getString('quarantine/count')).toBe(NEWER_RECORD);
});
