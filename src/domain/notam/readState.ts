import {z} from 'zod';

import {DAY_MS} from '@/domain/time';
import type {Notam} from '@/generated';

import {getNotamCategory, NOTAM_CATEGORIES} from './category';
import type {NotamCategory} from './category';

/** A withdrawn NOTAM's mark is kept this long, in case a provider fault hid it only briefly. */
const MARK_RETENTION_MS = 30 * DAY_MS;

/**
 * An item is unread until a tab has listed it. That equals "received after the tab's last read
 * time", except that it also keeps unread what a filter hid or what moved from an unopened tab.
 */
export const notamReadStateSchema = z.object({
  lastReadMsByCategory: z.partialRecord(z.enum(NOTAM_CATEGORIES), z.number()),
  readMsById: z.record(z.string(), z.number()),
});
export type NotamReadState = z.infer<typeof notamReadStateSchema>;

export const INITIAL_READ_STATE: NotamReadState = {
  lastReadMsByCategory: {},
  readMsById: {},
};

export type NotamReading = {
  category: NotamCategory;
  listedNotams: readonly Notam[];
  allNotams: readonly Notam[];
  nowMs: number;
};

/** The Polish number counts too: that twin can arrive, and be read, before the English one. */
export function isUnread(
  {readMsById}: NotamReadState,
  {id, idPl}: Notam,
): boolean {
  return (
    readMsById[id] === undefined &&
    (idPl === null || readMsById[idPl] === undefined)
  );
}

export function countUnread(
  state: NotamReadState,
  items: readonly {notam: Notam}[],
  nowMs: number,
): number {
  return items.filter(
    ({notam}) =>
      isUnread(state, notam) && getNotamCategory(notam, nowMs) !== null,
  ).length;
}

export function markAsRead(
  state: NotamReadState,
  {category, listedNotams, allNotams, nowMs}: NotamReading,
): NotamReadState {
  const currentIds = new Set(
    allNotams.flatMap(notam => [notam.id, notam.idPl]),
  );
  const retainedMarks = Object.entries(state.readMsById).filter(
    ([id, readMs]) => currentIds.has(id) || nowMs - readMs < MARK_RETENTION_MS,
  );
  return {
    lastReadMsByCategory: {...state.lastReadMsByCategory, [category]: nowMs},
    readMsById: Object.fromEntries([
      ...retainedMarks,
      ...listedNotams.map(notam => [notam.id, nowMs]),
    ]),
  };
}
