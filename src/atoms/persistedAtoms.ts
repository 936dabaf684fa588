import {atom, type SetStateAction, type WritableAtom} from 'jotai';
import {atomWithLazy} from 'jotai/utils';
import type {z} from 'zod';

import {userStorage} from '@/utils/storage';

import {readRecord, writeRecord} from './storedRecords';

export type PersistedAtom<Value> = WritableAtom<
  Value,
  [SetStateAction<Value>],
  void
>;

/** `save` runs before the state changes, so a failed write never shows as saved. */
function createWriteThroughAtom<Value>(
  load: () => Value,
  save: (next: Value, previous: Value) => void,
): PersistedAtom<Value> {
  const stateAtom = atomWithLazy(load);
  return atom(
    get => get(stateAtom),
    (get, set, update: SetStateAction<Value>) => {
      const previous = get(stateAtom);
      const next = update instanceof Function ? update(previous) : update;
      if (next !== previous) {
        save(next, previous);
        set(stateAtom, next);
      }
    },
  );
}

/** One value in MMKV, read synchronously on first use. */
export function createPersistedAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): PersistedAtom<Value> {
  return createWriteThroughAtom(
    () => {
      const record = readRecord(key, schema);
      return record === null ? defaultValue : record.value;
    },
    value => writeRecord(key, {index: 0, value}),
  );
}

/** An ordered list with one MMKV key per item, so an unreadable item costs none of the others. */
export function createPersistedListAtom<Item extends {id: string}>(
  key: string,
  itemSchema: z.ZodType<Item>,
): PersistedAtom<Item[]> {
  const keyPrefix = `${key}/`;

  function loadItems(): Item[] {
    return userStorage
      .getAllKeys()
      .filter(itemKey => itemKey.startsWith(keyPrefix))
      .flatMap(itemKey => readRecord(itemKey, itemSchema) ?? [])
      .sort((first, second) => first.index - second.index)
      .map(record => record.value);
  }

  function saveItems(items: Item[], previousItems: Item[]): void {
    items.forEach((item, index) => {
      if (item !== previousItems[index]) {
        writeRecord(keyPrefix + item.id, {index, value: item});
      }
    });
    const keptIds = new Set(items.map(item => item.id));
    previousItems
      .filter(item => !keptIds.has(item.id))
      .forEach(item => userStorage.remove(keyPrefix + item.id));
  }

  return createWriteThroughAtom(loadItems, saveItems);
}
