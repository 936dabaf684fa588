import type {ReactElement} from 'react';

import {
  BADGE_FONT_SIZE,
  FUEL_BADGE_SIZE,
  getBadgeWidth,
  getMainRunway,
  LABEL_LINE_HEIGHT,
  type AerodromeMarker,
} from '@/domain/mapOverlays';
import {useThemeColors, useToneColors} from '@/theme';

import {AerodromeSymbol} from '../symbols/AerodromeSymbol';
import {FuelSymbol} from '../symbols/FuelSymbol';
import {applyOpacity} from '../zoneStyle';
import {HaloText} from './HaloText';
import {MarkerFrame} from './MarkerFrame';
import {TagText} from './TagText';

interface Props {
  marker: AerodromeMarker;
  cameraHeadingDeg: number;
}

export function AerodromeMarkerView({
  marker,
  cameraHeadingDeg,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {aerodrome, station} = marker;
  const stationColors = useToneColors(station?.tone ?? 'neutral');
  const runway = getMainRunway(aerodrome);
  return (
    <MarkerFrame
      layout={marker.layout}
      symbol={
        <AerodromeSymbol
          kind={aerodrome.kind}
          runwayHeadingDeg={runway && runway.headingDeg - cameraHeadingDeg}
          isPaved={runway?.isPaved ?? false}
        />
      }>
      <HaloText lines={[marker.label]} color={colors.mapAerodrome} />
      {station && (
        <TagText
          text={station.label}
          size={{
            width: getBadgeWidth(station.label),
            height: LABEL_LINE_HEIGHT,
          }}
          fontSize={BADGE_FONT_SIZE}
          color={stationColors.content}
          backgroundColor={stationColors.tint}
          borderColor={applyOpacity(stationColors.content, 0.45)}
        />
      )}
      {marker.hasFuel && <FuelSymbol size={FUEL_BADGE_SIZE} />}
    </MarkerFrame>
  );
}
