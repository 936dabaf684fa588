import {focusManager, onlineManager} from '@tanstack/react-query';

import {MINUTE_MS} from '@/domain/time';

import {deliverItem, type DeliveryContext} from './deliverItem';
import {
  refuseItemAtom,
  removeItemAtom,
  retryRequestCountAtom,
  sendableItemsAtom,
} from './outboxAtoms';
import type {OutboxItem} from './outboxItem';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface OutboxListener {
  onSent(item: OutboxItem): void;
  onRefused(item: OutboxItem, message: string): void;
}

/**
 * Sends queued items one at a time: when one is added, after a sign-in, on reconnect, on return to the foreground,
 * and otherwise with exponential backoff. Returns the function that stops it.
 */
export function startOutboxSender(
  context: DeliveryContext,
  listener: OutboxListener,
): () => void {
  const {store} = context;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  /** Tries each item once, including those added meanwhile. Resolves to the delay that the server asked for. */
  async function sendItems(): Promise<number> {
    const attemptedIds = new Set<string>();
    while (!isStopped) {
      const item = store
        .get(sendableItemsAtom)
        .find(({id}) => !attemptedIds.has(id));
      if (item === undefined) {
        break;
      }
      attemptedIds.add(item.id);
      const delivery = await deliverItem(context, item);
      if (delivery.outcome === 'UNAVAILABLE') {
        return delivery.retryAfterMs;
      }
      if (delivery.outcome === 'SENT') {
        store.set(removeItemAtom, item.id);
        listener.onSent(item);
      } else if (delivery.outcome === 'REFUSED') {
        store.set(refuseItemAtom, item, delivery.message);
        listener.onRefused(item, delivery.message);
      }
    }
    return 0;
  }

  async function flushOutbox(): Promise<void> {
    if (isSending) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    // After a failed storage write the item is still queued, and sending it again is harmless.
    const retryAfterMs = await sendItems().catch(() => 0);
    isSending = false;
    if (!isStopped && store.get(sendableItemsAtom).length > 0) {
      retryTimer = setTimeout(
        flushOutbox,
        Math.max(retryDelayMs, retryAfterMs),
      );
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  function restartSending(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    void flushOutbox();
  }

  const unsubscribeFunctions = [
    store.sub(sendableItemsAtom, restartSending),
    store.sub(retryRequestCountAtom, restartSending),
    onlineManager.subscribe(isOnline => isOnline && restartSending()),
    focusManager.subscribe(isFocused => isFocused && restartSending()),
  ];
  restartSending();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
