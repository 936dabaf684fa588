import {useAtomValue} from 'jotai';

import {type ActiveFlight, activeFlightAtom} from '@/atoms/activeFlight';

/** The route being edited, with its calculated values. Every caller gets the same object. */
export function useActiveRoute(): ActiveFlight {
  return useAtomValue(activeFlightAtom);
}
