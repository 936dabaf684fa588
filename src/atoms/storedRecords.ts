import {z} from 'zod';

import {userStorage} from '@/utils/storage';

const STORAGE_FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';

const envelopeSchema = z.object({
  version: z.number(),
  index: z.number(),
  value: z.unknown(),
});

export interface StoredRecord<Value> {
  /** Position in the record's collection; 0 for a single value. */
  index: number;
  value: Value;
}

/**
 * Returns `null` for a missing or unreadable record. An unreadable record stays under its key, where the
 * version that wrote it can still read it, and is copied to quarantine in case the key is written again.
 */
export function readRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
): StoredRecord<Value> | null {
  const text = userStorage.getString(key);
  if (text === undefined) {
    return null;
  }
  try {
    const {index, value} = envelopeSchema.parse(JSON.parse(text));
    return {index, value: schema.parse(value)};
  } catch {
    userStorage.set(QUARANTINE_PREFIX + key, text);
    return null;
  }
}

export function writeRecord<Value>(
  key: string,
  record: StoredRecord<Value>,
): void {
  userStorage.set(
    key,
    JSON.stringify({version: STORAGE_FORMAT_VERSION, ...record}),
  );
}

export function countQuarantinedRecords(): number {
  return userStorage
    .getAllKeys()
    .filter(key => key.startsWith(QUARANTINE_PREFIX)).length;
}
