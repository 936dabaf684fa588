import type {ScreenPoint} from '@/domain/mapOverlays';

import {
  createLabelPlacer,
  type LabelPlacer,
  PROFILE_LINE_HEIGHT,
  type ProfileLabel,
  type TextMeasurer,
} from './labelPlacer';
import {createObstacles, isZoneInUse} from './obstacles';
import type {PointOnRoute} from './routeLocations';
import {type ProfileScale, toX} from './scale';
import {type LegBar, type ProfileShapes, type ZoneShape} from './shapes';
import {isWideEnoughForLabel, placeZoneLabel} from './zoneLabels';

/** The altitude pill in the middle of each leg that is wide enough. */
export const PILL_WIDTH = 50;
export const PILL_HEIGHT = 20;
/** Route points and distances, under the plot. */
export const AXIS_HEIGHT = 2 * PROFILE_LINE_HEIGHT + 6;
export const NAV_POINT_SIZE = 7;
/** With more conflicts than this allows, names that cross zone edges would hide the blocks. */
const MIN_WIDTH_PER_CONFLICT = 40;

export interface LabelInput {
  shapes: ProfileShapes;
  scale: ProfileScale;
  /** One per route point. */
  routePointLabels: string[];
  distanceTicks: {routeNm: number; text: string}[];
  pointsOnRoute: PointOnRoute[];
  unknownTerrainText: string;
  getMsaText(msaFt: number): string;
  /** Most important first: name, limits, times. */
  getZoneLines(shape: ZoneShape): string[];
  measureText: TextMeasurer;
}

export function hasRoomForPill({left, right}: LegBar): boolean {
  return right - left >= PILL_WIDTH;
}

/** The points whose symbols neither overlap nor cross the plot's edge at `scale`; VFR points take precedence. */
export function thinPointsOnRoute(
  points: readonly PointOnRoute[],
  scale: ProfileScale,
): PointOnRoute[] {
  const isVfr = ({navPoint}: PointOnRoute): number =>
    Number(navPoint.kind === 'VFR');
  const kept: PointOnRoute[] = [];
  for (const point of [...points].sort(
    (first, second) => isVfr(second) - isVfr(first),
  )) {
    const x = toX(scale, point.routeNm);
    if (
      Math.min(x, scale.width - x) >= NAV_POINT_SIZE / 2 &&
      kept.every(
        ({routeNm}) =>
          toX(scale, Math.abs(routeNm - point.routeNm)) > NAV_POINT_SIZE + 2,
      )
    ) {
      kept.push(point);
    }
  }
  return kept;
}

function placeAxisLabels(
  placer: LabelPlacer,
  {shapes, scale, routePointLabels, distanceTicks}: LabelInput,
): void {
  const placeCentered = (
    kind: 'routePoint' | 'distance',
    text: string,
    x: number,
    y: number,
  ): boolean =>
    placer.placeLabel(
      kind,
      [text],
      [{x: x - placer.measureWidth([text]) / 2, y}],
    );
  const pointXs = [0, ...shapes.legBars.map(bar => bar.right)];
  const lastIndex = pointXs.length - 1;
  // The destination takes precedence over the points before it.
  for (const index of new Set([0, lastIndex, ...pointXs.keys()])) {
    placeCentered(
      'routePoint',
      routePointLabels[index],
      pointXs[index],
      scale.height + 4,
    );
  }
  for (const {routeNm, text} of distanceTicks) {
    placeCentered(
      'distance',
      text,
      toX(scale, routeNm),
      scale.height + 5 + PROFILE_LINE_HEIGHT,
    );
  }
}

function reserveLegBars(placer: LabelPlacer, bars: readonly LegBar[]): void {
  for (const bar of bars) {
    const {left, right, y} = bar;
    placer.reserveRect({left, right, top: y - 4, bottom: y + 4});
    if (hasRoomForPill(bar)) {
      const center = (left + right) / 2;
      placer.reserveRect({
        left: center - PILL_WIDTH / 2 - 2,
        right: center + PILL_WIDTH / 2 + 2,
        top: y - PILL_HEIGHT / 2,
        bottom: y + PILL_HEIGHT / 2,
      });
    }
  }
}

/** Labels in order of importance; one that has no free place is left out, so none overlap. */
export function placeProfileLabels(input: LabelInput): ProfileLabel[] {
  const {shapes, scale} = input;
  const placer = createLabelPlacer(scale.width, input.measureText);
  placeAxisLabels(placer, input);
  reserveLegBars(placer, shapes.legBars);

  const obstacles = createObstacles(shapes, scale.height);
  const zonesInUse = shapes.zones.filter(isZoneInUse);
  const conflicts = zonesInUse.filter(zone => zone.isConflict);
  const placeZones = (zones: ZoneShape[], isRequired = false): void =>
    zones
      .filter(shape => shape.isConflict || isWideEnoughForLabel(shape))
      .forEach(shape =>
        placeZoneLabel(
          placer,
          {shape, lines: input.getZoneLines(shape), isRequired},
          obstacles,
          scale.height,
        ),
      );
  const bottomY = scale.height - PROFILE_LINE_HEIGHT - 1;
  const pointXs = input.pointsOnRoute.map(({routeNm}) => toX(scale, routeNm));
  for (const x of pointXs) {
    placer.reserveRect({
      left: x - NAV_POINT_SIZE / 2,
      right: x + NAV_POINT_SIZE / 2,
      top: bottomY,
      bottom: scale.height,
    });
  }

  placeZones(
    conflicts,
    conflicts.length * MIN_WIDTH_PER_CONFLICT <= scale.width,
  );
  for (const {left, right} of shapes.unknownTerrain) {
    const spareWidth =
      right - left - placer.measureWidth([input.unknownTerrainText]);
    const corners = [bottomY, bottomY - PROFILE_LINE_HEIGHT - 3].map(y => ({
      x: left + spareWidth / 2,
      y,
    }));
    placer.placeLabel(
      'note',
      [input.unknownTerrainText],
      spareWidth < 0 ? [] : corners,
    );
  }
  for (const {left, right, y, msaFt} of shapes.msaBars) {
    const text = [input.getMsaText(msaFt)];
    const spareWidth = right - left - placer.measureWidth(text) - 6;
    const corners = [y - PROFILE_LINE_HEIGHT - 1, y + 2].flatMap(
      (top): ScreenPoint[] =>
        spareWidth < 0
          ? []
          : [1, 0, 0.75, 0.25, 0.5].map(fraction => ({
              x: left + 3 + spareWidth * fraction,
              y: top,
            })),
    );
    if (
      !placer.placeLabel('msa', text, corners, [
        obstacles.zoneEdges,
        obstacles.lines,
      ])
    ) {
      placer.placeLabel('msa', text, corners, [obstacles.lines]);
    }
  }
  placeZones(zonesInUse.filter(zone => !zone.isConflict));
  input.pointsOnRoute.forEach(({navPoint: {code}}, index) => {
    const lefts = [
      pointXs[index] + NAV_POINT_SIZE,
      pointXs[index] - NAV_POINT_SIZE - placer.measureWidth([code]),
    ];
    placer.placeLabel(
      'navPoint',
      [code],
      lefts.map(x => ({x, y: bottomY})),
    );
  });
  const idsInUse = new Set(zonesInUse.map(({zone}) => zone.id));
  placeZones(shapes.zones.filter(({zone}) => !idsInUse.has(zone.id)));
  return placer.labels;
}
