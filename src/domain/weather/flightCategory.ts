import type {Conditions} from './conditions';

export type FlightCategory = 'VMC' | 'MARGINAL' | 'BELOW_VMC' | 'UNKNOWN';

const VMC_MINIMA = {ceilingFt: 1500, visibilityM: 5000};
const MARGINAL_LIMITS = {ceilingFt: 2500, visibilityM: 8000};

/** UNKNOWN outranks MARGINAL, because it may hide conditions below VMC. */
const SEVERITY: Record<FlightCategory, number> = {
  VMC: 0,
  MARGINAL: 1,
  UNKNOWN: 2,
  BELOW_VMC: 3,
};

function classifyValues(
  visibilityM: number,
  ceilingFt: number,
): FlightCategory {
  if (
    ceilingFt < VMC_MINIMA.ceilingFt ||
    visibilityM < VMC_MINIMA.visibilityM
  ) {
    return 'BELOW_VMC';
  }
  if (
    ceilingFt < MARGINAL_LIMITS.ceilingFt ||
    visibilityM < MARGINAL_LIMITS.visibilityM
  ) {
    return 'MARGINAL';
  }
  return 'VMC';
}

/** UNKNOWN unless every value that the missing elements could have gives the same category. */
export function getFlightCategory({
  visibilityM,
  ceiling,
}: Conditions): FlightCategory {
  const bestCase = classifyValues(visibilityM ?? Infinity, ceiling.maximumFt);
  const worstCase = classifyValues(visibilityM ?? 0, ceiling.minimumFt);
  return bestCase === worstCase ? bestCase : 'UNKNOWN';
}

export function isWorseCategory(
  category: FlightCategory,
  other: FlightCategory,
): boolean {
  return SEVERITY[category] > SEVERITY[other];
}

/** UNKNOWN for an empty list. */
export function getWorstCategory(
  categories: readonly FlightCategory[],
): FlightCategory {
  return categories.reduce(
    (worst, category) => (isWorseCategory(category, worst) ? category : worst),
    categories[0] ?? 'UNKNOWN',
  );
}
