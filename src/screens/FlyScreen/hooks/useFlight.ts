import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {nextPointIndexAtom} from '@/atoms/flightTracking';
import {
  calculateGuidance,
  calculateLookAhead,
  type Guidance,
  type LookAhead,
} from '@/domain/flightTracking';
import type {Leg} from '@/domain/route/legs';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useAirspace} from '@/hooks/useAirspace';
import {useTerrain} from '@/hooks/useTerrain';

import {type Gps, useGps} from './useGps';

export interface Flight extends Gps {
  /** null without a route. */
  activeLeg: Leg | null;
  /** null without a route or a position. */
  guidance: Guidance | null;
  /** null without a position. */
  lookAhead: LookAhead | null;
}

/** Everything that Fly mode derives from a fix. Mount it once. */
export function useFlight(): Flight {
  const gps = useGps();
  const {aircraft, receivedMs} = gps;
  const {legs} = useActiveRoute();
  const {index, timeline} = useAirspace();
  const terrain = useTerrain();
  const activeLeg = legs[useAtomValue(nextPointIndexAtom) - 1] ?? null;

  const guidance = useMemo(
    () =>
      aircraft &&
      activeLeg &&
      calculateGuidance(legs, activeLeg.index, aircraft, receivedMs),
    [legs, activeLeg, aircraft, receivedMs],
  );
  const lookAhead = useMemo(
    () =>
      aircraft &&
      calculateLookAhead(aircraft, {index, timeline, terrain}, receivedMs),
    [aircraft, index, timeline, terrain, receivedMs],
  );
  return {...gps, activeLeg, guidance, lookAhead};
}
