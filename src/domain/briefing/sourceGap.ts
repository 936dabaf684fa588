/** Why a dataset cannot show that nothing affects the flight. */
export type SourceGap =
  | {reason: 'LOADING' | 'NOT_LOADED' | 'UNAVAILABLE'}
  | {reason: 'OUTDATED'; asOfMs: number};

export type SourceState = {
  data: unknown;
  failure: unknown;
  asOfMs: number | null;
};

/** Without `isCurrent`, the dataset does not expire. */
export function findSourceGap(
  {data, failure, asOfMs}: SourceState,
  isCurrent: (asOfMs: number) => boolean = () => true,
): SourceGap | null {
  if (data === undefined) {
    return {reason: failure === null ? 'LOADING' : 'NOT_LOADED'};
  }
  if (asOfMs === null) {
    return {reason: 'UNAVAILABLE'};
  }
  return isCurrent(asOfMs) ? null : {reason: 'OUTDATED', asOfMs};
}
