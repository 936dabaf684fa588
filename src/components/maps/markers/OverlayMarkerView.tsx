import type {ReactElement} from 'react';
import {match} from 'ts-pattern';

import {
  getRouteLabelSize,
  ROUTE_LABEL_FONT_SIZE,
  type MarkerOverlay,
} from '@/domain/mapOverlays';
import {useThemeColors} from '@/theme';

import {LegHandleSymbol} from '../symbols/LegHandleSymbol';
import {NavPointSymbol} from '../symbols/NavPointSymbol';
import {RoutePointSymbol} from '../symbols/RoutePointSymbol';
import {getZoneLabelColor} from '../zoneStyle';
import {AerodromeMarkerView} from './AerodromeMarkerView';
import {HaloText} from './HaloText';
import {MarkerFrame} from './MarkerFrame';
import {TagText} from './TagText';

interface Props {
  marker: MarkerOverlay;
  cameraHeadingDeg: number;
}

export function OverlayMarkerView({
  marker,
  cameraHeadingDeg,
}: Props): ReactElement {
  const colors = useThemeColors();
  return match(marker)
    .with({kind: 'aerodrome'}, aerodromeMarker => (
      <AerodromeMarkerView
        marker={aerodromeMarker}
        cameraHeadingDeg={cameraHeadingDeg}
      />
    ))
    .with({kind: 'navPoint'}, ({layout, label, navPoint}) => (
      <MarkerFrame
        layout={layout}
        symbol={
          <NavPointSymbol
            kind={navPoint.kind}
            isCompulsory={navPoint.compulsory}
            navaidType={navPoint.navaidType}
          />
        }>
        <HaloText
          lines={[label]}
          color={navPoint.kind === 'USER' ? colors.brand : colors.mapPoint}
        />
      </MarkerFrame>
    ))
    .with({kind: 'routePoint'}, ({layout, label}) => (
      <MarkerFrame layout={layout} symbol={<RoutePointSymbol />}>
        <TagText
          text={label}
          size={getRouteLabelSize(label)}
          fontSize={ROUTE_LABEL_FONT_SIZE}
          color={colors.surface}
          backgroundColor={colors.foreground}
        />
      </MarkerFrame>
    ))
    .with({kind: 'legHandle'}, ({layout}) => (
      <MarkerFrame layout={layout} symbol={<LegHandleSymbol />} />
    ))
    .with({kind: 'areaLabel'}, ({lines, zoneType, isInactive}) => (
      <HaloText
        lines={lines}
        color={
          isInactive
            ? colors.secondary
            : zoneType
              ? getZoneLabelColor(zoneType, colors)
              : colors.caution
        }
      />
    ))
    .exhaustive();
}
