import type {SkFont} from '@shopify/react-native-skia';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavPoints} from '@/api/useNavPoints';
import {terrainStatusAtom} from '@/atoms/terrain';
import {truncateLabel} from '@/domain/mapOverlays';
import {
  buildProfileShapes,
  findPointsAlongRoute,
  getTicks,
  placeProfileLabels,
  type PointOnRoute,
  type ProfileLabel,
  type ProfileScale,
  type ProfileShapes,
  type TextMeasurer,
  thinPointsOnRoute,
  toY,
} from '@/domain/profile';
import {listLegPoints} from '@/domain/route/legs';
import type {RouteAnalysis} from '@/domain/routeAnalysis';
import {convertFromDisplayUnit, convertToDisplayUnit} from '@/domain/units';
import {DAY_MS} from '@/domain/time';
import {useFormatters} from '@/hooks/useFormatters';

export interface ProfileLayout {
  scale: ProfileScale;
  shapes: ProfileShapes;
  labels: ProfileLabel[];
  pointsOnRoute: PointOnRoute[];
  altitudeTicks: {y: number; text: string}[];
}

const MIN_ALTITUDE_TICK_GAP = 26;
const MIN_DISTANCE_TICK_GAP = 50;

/** Each measurement crosses into Skia, and the same texts recur on every edit. */
function createTextMeasurer(font: SkFont): TextMeasurer {
  const widths = new Map<string, number>();
  return text => {
    const width =
      widths.get(text) ??
      font
        .getGlyphWidths(font.getGlyphIDs(text))
        .reduce((sum, glyphWidth) => sum + glyphWidth, 0);
    widths.set(text, width);
    return width;
  };
}

/** The shapes and labels of the active route's profile. There are no labels until `font` has loaded. */
export function useProfileLayout(
  analysis: RouteAnalysis,
  scale: ProfileScale,
  font: SkFont | null,
): ProfileLayout {
  const {t} = useTranslation(['profile', 'airspace']);
  const formatters = useFormatters();
  const points = useMemo(
    () => listLegPoints(analysis.legs.map(({leg}) => leg)),
    [analysis],
  );
  // The status changes twice after each edit, and matters only where terrain is missing.
  const isTerrainLoading =
    useAtomValue(terrainStatusAtom) === 'LOADING' &&
    analysis.legs.some(({terrain}) => terrain.elevationsFt.includes(null));
  const navPoints = useNavPoints().data?.navPoints;
  const allPointsOnRoute = useMemo(
    () => findPointsAlongRoute(navPoints ?? [], points),
    [navPoints, points],
  );
  const measureText = useMemo(() => font && createTextMeasurer(font), [font]);

  return useMemo(() => {
    const {
      altitudeUnit,
      distanceUnit,
      formatAltitudeValue,
      formatDistance,
      formatLimits,
      formatNumber,
      formatUtcRange,
    } = formatters;
    const shapes = buildProfileShapes(analysis, scale);
    const pointsOnRoute = thinPointsOnRoute(allPointsOnRoute, scale);
    const altitudeTicks = getTicks(
      convertToDisplayUnit(scale.maxAltitudeFt, altitudeUnit),
      scale.height,
      MIN_ALTITUDE_TICK_GAP,
    ).map(value => ({
      y: toY(scale, convertFromDisplayUnit(value, altitudeUnit)),
      text: formatNumber(value),
    }));
    const distances = getTicks(
      convertToDisplayUnit(scale.distanceNm, distanceUnit),
      scale.width,
      MIN_DISTANCE_TICK_GAP,
    );
    const distanceTicks = distances.map(value => {
      const routeNm = convertFromDisplayUnit(value, distanceUnit);
      return {
        routeNm,
        text: formatDistance(
          routeNm,
          Math.max(0, -Math.floor(Math.log10(distances[0]))),
        ),
      };
    });
    const labels = measureText
      ? placeProfileLabels({
          shapes,
          scale,
          pointsOnRoute,
          distanceTicks,
          measureText,
          routePointLabels: points.map(point => truncateLabel(point.label)),
          unknownTerrainText: t(
            isTerrainLoading ? 'terrainLoading' : 'noTerrain',
          ),
          getMsaText: msaFt =>
            t('airspace:leg.msa', {msa: formatAltitudeValue(msaFt)}),
          getZoneLines: ({zone, limits, period, state}) => [
            truncateLabel(zone.name) + (state === 'UNKNOWN' ? ' ?' : ''),
            formatLimits(limits).replaceAll(` ${altitudeUnit}`, ''),
            // A NOTAM's period can last for months.
            ...(period && period.toMs - period.fromMs <= DAY_MS
              ? [formatUtcRange(period.fromMs, period.toMs)]
              : []),
          ],
        })
      : [];
    return {scale, shapes, labels, pointsOnRoute, altitudeTicks};
  }, [
    analysis,
    scale,
    points,
    allPointsOnRoute,
    measureText,
    formatters,
    isTerrainLoading,
    t,
  ]);
}
