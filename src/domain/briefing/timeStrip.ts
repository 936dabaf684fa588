import {isCoveredByPlans, type PlanTimeline} from '@/domain/airspace';
import {suggestTakeOffMs} from '@/domain/route/takeOff';
import {
  type AirspaceResult,
  type AnalysisInput,
  analyzeRoute,
  shiftLegs,
} from '@/domain/routeAnalysis';
import {MINUTE_MS} from '@/domain/time';

export type TimeSlot = AirspaceResult & {takeOffMs: number};

const SLOT_LENGTH_MS = 30 * MINUTE_MS;

/** `nowMs` and each later half hour, as far as the plans cover the whole flight. */
export function listSlotTimesMs(
  {legs, timeline}: Pick<AnalysisInput, 'legs' | 'timeline'>,
  nowMs: number,
): number[] {
  const durationMs = legs[legs.length - 1].endMs - legs[0].startMs;
  const lastMs = timeline[timeline.length - 1]?.toMs ?? nowMs;
  const timesMs = [nowMs];
  for (
    let timeMs = suggestTakeOffMs({kind: 'now', timeMs: nowMs});
    timeMs < lastMs;
    timeMs += SLOT_LENGTH_MS
  ) {
    timesMs.push(timeMs);
  }
  return timesMs.filter(fromMs =>
    isCoveredByPlans(timeline, {fromMs, toMs: fromMs + durationMs}),
  );
}

function filterReservations(
  timeline: PlanTimeline,
  zoneIds: ReadonlySet<string>,
): PlanTimeline {
  return timeline.map(({plan, ...window}) => {
    const entries = [...plan.reservationsByZoneId].filter(([zoneId]) =>
      zoneIds.has(zoneId),
    );
    return {...window, plan: {...plan, reservationsByZoneId: new Map(entries)}};
  });
}

/** `input` without the crossings and reservations that are clear for every take-off from `firstMs` to `lastMs`. */
function removeClearCrossings(
  input: AnalysisInput,
  firstMs: number,
  lastMs: number,
): AnalysisInput {
  const legs = shiftLegs(input.legs, firstMs - input.legs[0].startMs).map(
    leg => ({...leg, endMs: leg.endMs + lastMs - firstMs}),
  );
  const analysis = analyzeRoute({...input, legs});
  const zoneIds = new Set([
    ...analysis.legs.flatMap(leg => leg.crossings).map(({zone}) => zone.id),
    ...analysis.unlocatedReservations.map(({zoneId}) => zoneId),
  ]);
  return {
    ...input,
    timeline: filterReservations(input.timeline, zoneIds),
    geometries: input.geometries.map(({airspace, terrain}, legIndex) => ({
      terrain,
      airspace: airspace && {
        ...airspace,
        crossings: analysis.legs[legIndex].crossings.filter(
          crossing => crossing.severity !== 'CLEAR',
        ),
      },
    })),
  };
}

/** The route check for each of `listSlotTimesMs`, on the geometry that `input` already holds. */
export function buildTimeStrip(
  input: AnalysisInput,
  nowMs: number,
): TimeSlot[] {
  const timesMs = listSlotTimesMs(input, nowMs);
  if (input.index === null || timesMs.length === 0) {
    return [];
  }
  const slotInput = removeClearCrossings(
    input,
    timesMs[0],
    timesMs[timesMs.length - 1],
  );
  return timesMs.map(takeOffMs => {
    const legs = shiftLegs(input.legs, takeOffMs - input.legs[0].startMs);
    const {conflictZoneIds, unknownZoneIds, cautionZoneIds, gaps} =
      analyzeRoute({...slotInput, legs});
    return {takeOffMs, conflictZoneIds, unknownZoneIds, cautionZoneIds, gaps};
  });
}

/** The first take-off after `afterMs` at which the zone is neither a conflict nor unknown. */
export function findFreeSlot(
  slots: readonly TimeSlot[],
  zoneId: string,
  afterMs: number,
): TimeSlot | undefined {
  return slots.find(
    slot =>
      slot.takeOffMs > afterMs &&
      !slot.conflictZoneIds.has(zoneId) &&
      !slot.unknownZoneIds.has(zoneId),
  );
}
