import {useAtomValue} from 'jotai';

import {nowMsAtom} from '@/atoms/now';

/** Epoch milliseconds, at most 30 s old, and the same in every component. */
export function useNow(): number {
  return useAtomValue(nowMsAtom);
}
