import type {ReactElement} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';

import type {AerodromeKind} from '@/generated';
import {useThemeColors} from '@/theme';

import {SymbolCanvas} from './SymbolCanvas';

interface Props {
  kind: AerodromeKind;
  /** Clockwise from the top of the screen; `null` draws no runway. */
  runwayHeadingDeg: number | null;
  isPaved: boolean;
}

/** These kinds have a sign inside the ring instead of a runway. */
const SIGN_PATHS: Partial<Record<AerodromeKind, string>> = {
  HELIPORT: 'M-2.4 -3.2V3.2M2.4 -3.2V3.2M-2.4 0H2.4',
  CLOSED: 'M-4.4 -4.4L4.4 4.4M4.4 -4.4L-4.4 4.4',
  WATER: 'M0 -3.8V3.6M-2 -1.8H2M-3.2 1.2Q0 5.8 3.2 1.2',
};

const MINOR_KINDS: AerodromeKind[] = ['ULTRALIGHT', 'LANDING_STRIP', 'GLIDER'];

export function AerodromeSymbol({
  kind,
  runwayHeadingDeg,
  isPaved,
}: Props): ReactElement {
  const colors = useThemeColors();
  const color = kind === 'CLOSED' ? colors.secondary : colors.mapAerodrome;
  const signPath = SIGN_PATHS[kind];
  const radius = MINOR_KINDS.includes(kind) ? 4.6 : 6;
  const halfLength = radius + (kind === 'INTERNATIONAL' ? 4.4 : 3.2);
  const runway = {
    x: -1.7,
    y: -halfLength,
    width: 3.4,
    height: 2 * halfLength,
    rx: 0.8,
  };
  const hasRunway = signPath === undefined && runwayHeadingDeg !== null;
  const transform = `rotate(${runwayHeadingDeg ?? 0})`;

  return (
    <SymbolCanvas>
      <Circle r={radius + 1.8} fill={colors.mapHalo} opacity={0.9} />
      <Circle
        r={radius}
        fill={kind === 'INTERNATIONAL' ? color : 'none'}
        fillOpacity={0.28}
        stroke={color}
        strokeWidth={kind === 'MILITARY' ? 1.3 : 1.9}
      />
      {kind === 'MILITARY' && (
        <Circle r={radius - 2.3} fill="none" stroke={color} strokeWidth={1.1} />
      )}
      {signPath && (
        <Path
          d={signPath}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
      {hasRunway && (
        <Rect
          {...runway}
          transform={transform}
          fill={isPaved ? color : colors.mapHalo}
          stroke={color}
          strokeWidth={isPaved ? 0 : 1.2}
        />
      )}
    </SymbolCanvas>
  );
}
