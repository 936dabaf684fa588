import {compareSeverities, type Crossing} from './assessCrossing';

export type CrossingGroups = {
  /** Worst first, then in flight order. */
  relevant: Crossing[];
  /** Not in use, or far above or below the flight. */
  collapsed: Crossing[];
};

const FAR_MARGIN_FT = 2000;

export function sortBySeverity(crossings: readonly Crossing[]): Crossing[] {
  return [...crossings].sort(
    (first, second) =>
      compareSeverities(first.severity, second.severity) ||
      first.entryMs - second.entryMs,
  );
}

function isCollapsed({severity, volume, position}: Crossing): boolean {
  return (
    severity === 'CLEAR' &&
    (volume === null || (position.marginFt ?? 0) > FAR_MARGIN_FT)
  );
}

export function groupCrossings(crossings: readonly Crossing[]): CrossingGroups {
  return {
    relevant: sortBySeverity(
      crossings.filter(crossing => !isCollapsed(crossing)),
    ),
    collapsed: crossings.filter(isCollapsed),
  };
}

/** Unique within a route. */
export function getCrossingKey({legIndex, zone, entryNm}: Crossing): string {
  return `${legIndex}/${zone.id}/${entryNm}`;
}
