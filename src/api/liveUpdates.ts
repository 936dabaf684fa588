import type {DatasetName} from '@/generated';
import {zDatasetEvent} from '@/generated/zod.gen';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface LiveUpdateHandlers {
  onChange(dataset: DatasetName): void;
  /** Changes during the disconnection were not announced. */
  onReconnect(): void;
}

/** Listens to `/events`, reconnecting with backoff, until the returned function is called. */
export function subscribeToLiveUpdates(
  apiUrl: string,
  handlers: LiveUpdateHandlers,
): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => {
      if (failureCount > 0) {
        handlers.onReconnect();
      }
      failureCount = 0;
    };
    socket.onmessage = message => {
      const dataset = parseDatasetName(message.data);
      if (dataset !== null) {
        handlers.onChange(dataset);
      }
    };
    socket.onclose = () => {
      retryTimer = setTimeout(
        openSocket,
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      );
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** `null` for a message that this version does not know. */
function parseDatasetName(text: string): DatasetName | null {
  try {
    return zDatasetEvent.parse(JSON.parse(text)).dataset;
  } catch {
    return null;
  }
}
