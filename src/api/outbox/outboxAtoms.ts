import {atom} from 'jotai';
import {v4 as generateUuid} from 'uuid';

import {accountAtom, signedInUserIdAtom} from '@/atoms/account';
import {createPersistedListAtom} from '@/atoms/persistedAtoms';

import {
  ENDPOINTS,
  outboxItemSchema,
  refusedItemSchema,
  type OutboxItem,
  type Submission,
} from './outboxItem';

/** The queued items of every user of this phone, oldest first. */
export const outboxAtom = createPersistedListAtom('outbox', outboxItemSchema);

/** Items dropped from the outbox, kept with the server's message until the pilot has seen it. */
export const refusedItemsAtom = createPersistedListAtom(
  'outboxRefusals',
  refusedItemSchema,
);

/** Incrementing it makes the sender retry at once. */
export const retryRequestCountAtom = atom(0);

function selectItemsOf<Item extends OutboxItem>(
  items: Item[],
  userId: string | null,
): Item[] {
  return items.filter(item => item.ownerId === null || item.ownerId === userId);
}

export const sendableItemsAtom = atom(get =>
  selectItemsOf(get(outboxAtom), get(signedInUserIdAtom)),
);

export const ownItemsAtom = atom(get => {
  const userId = get(accountAtom)?.userId ?? null;
  return {
    queuedItems: selectItemsOf(get(outboxAtom), userId),
    refusedItems: selectItemsOf(get(refusedItemsAtom), userId),
  };
});

/** Stores the submission and returns its id, or `null` if it needs a sign-in first. */
export const enqueueAtom = atom(
  null,
  (get, set, submission: Submission): string | null => {
    const {needsSignIn} = ENDPOINTS[submission.kind];
    const ownerId = needsSignIn ? get(signedInUserIdAtom) : null;
    if (needsSignIn && ownerId === null) {
      return null;
    }
    const id = generateUuid();
    set(outboxAtom, items => [
      ...items,
      {id, ownerId, createdAtMs: Date.now(), submission},
    ]);
    return id;
  },
);

export const refuseItemAtom = atom(
  null,
  (_get, set, item: OutboxItem, message: string) => {
    set(refusedItemsAtom, items => [...items, {...item, message}]);
    set(outboxAtom, items => items.filter(({id}) => id !== item.id));
  },
);

export const removeItemAtom = atom(null, (_get, set, itemId: string) => {
  set(outboxAtom, items => items.filter(item => item.id !== itemId));
  set(refusedItemsAtom, items => items.filter(item => item.id !== itemId));
});

export const removeUserItemsAtom = atom(null, (_get, set, userId: string) => {
  set(outboxAtom, items => items.filter(item => item.ownerId !== userId));
  set(refusedItemsAtom, items => items.filter(item => item.ownerId !== userId));
});
