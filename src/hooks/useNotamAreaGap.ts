import {useNotams} from '@/api/useNotams';
import {findNotamGap, type NotamGapReason} from '@/domain/notam/coverage';

import {useNow} from './useNow';

/** Why the NOTAM areas in `useAirspace` may be incomplete; null if they are current. */
export function useNotamAreaGap(): NotamGapReason | null {
  const gap = findNotamGap(
    useNotams().data,
    {icaoCodes: [], leavesFir: false},
    useNow(),
  );
  return gap?.reason ?? null;
}
