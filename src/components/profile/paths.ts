import type {LegBar, Polyline} from '@/domain/profile';

/** Dash and gap lengths, shared with the legend. */
export const MSA_DASHES = [5, 3];
export const MIN_HEIGHT_DASHES = [1.5, 2.5];
export const TRANSITION_DASHES = [3, 3];
export const DANGER_OPACITY = 0.4;
export const BELOW_MSA_OPACITY = 0.45;

/** SVG path data with one subpath per line. */
export function toPathData(
  lines: readonly Polyline[],
  isClosed = false,
): string {
  const subpaths = lines.map(
    line =>
      `M${line.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}${isClosed ? 'Z' : ''}`,
  );
  // Skia rejects empty path data.
  return subpaths.join('') || 'M0 0';
}

export function toBarLine({left, right, y}: LegBar): Polyline {
  return [
    {x: left, y},
    {x: right, y},
  ];
}
