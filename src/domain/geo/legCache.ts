import type {Position} from './position';

export type LegEnds = {from: Position; to: Position};

export function listLegEnds(points: readonly Position[]): LegEnds[] {
  return points.slice(1).map((to, index) => ({from: points[index], to}));
}

/** Keeps the values of the latest call's legs for as long as `source` is the same. */
export function createLegCache<Source, Value>(
  calculateValue: (source: Source, leg: LegEnds) => Value,
): (source: Source, legs: readonly LegEnds[]) => Value[] {
  let cachedSource: Source | undefined;
  let valuesByKey = new Map<string, Value>();
  return (source, legs) => {
    const previous = source === cachedSource ? valuesByKey : undefined;
    cachedSource = source;
    valuesByKey = new Map();
    return legs.map(leg => {
      const key = `${leg.from.lat},${leg.from.lon},${leg.to.lat},${leg.to.lon}`;
      const value = previous?.get(key) ?? calculateValue(source, leg);
      valuesByKey.set(key, value);
      return value;
    });
  };
}
