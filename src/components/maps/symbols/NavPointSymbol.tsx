import type {ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';

import type {NavPointKind} from '@/generated';
import {useThemeColors} from '@/theme';

import {SymbolCanvas} from './SymbolCanvas';

interface Props {
  kind: NavPointKind;
  /** A compulsory reporting point is filled. */
  isCompulsory?: boolean;
  navaidType?: string | null;
}

const TRIANGLE_PATH = 'M0 -6.4L6 4.2H-6Z';
const STAR_PATH = 'M0 -8L2.1 -2.1L8 0L2.1 2.1L0 8L-2.1 2.1L-8 0L-2.1 -2.1Z';
const DIAMOND_PATH = 'M0 -6L6 0L0 6L-6 0Z';
const HEXAGON_PATH = 'M-7 0L-3.5 -6H3.5L7 0L3.5 6H-3.5Z';
const BOX_PATH = 'M-7 -6H7V6H-7Z';
const TACAN_PATH =
  'M-2.6 -4.5H2.6L5.6 -6.3L8.2 -1.8L5.2 0L2.6 4.5V8H-2.6V4.5L-5.2 0L-8.2 -1.8L-5.6 -6.3Z';
const RINGS_PATH =
  'M-7 0A7 7 0 1 0 7 0A7 7 0 1 0 -7 0M-4 0A4 4 0 1 0 4 0A4 4 0 1 0 -4 0';

const POINT_PATHS = {VFR: TRIANGLE_PATH, IFR: STAR_PATH, USER: DIAMOND_PATH};

function getNavaidPath(navaidType: string): string {
  if (navaidType.includes('NDB')) {
    return RINGS_PATH;
  }
  if (navaidType.includes('TAC')) {
    return TACAN_PATH;
  }
  if (navaidType.includes('VOR')) {
    return navaidType.includes('DME') ? BOX_PATH + HEXAGON_PATH : HEXAGON_PATH;
  }
  return BOX_PATH;
}

export function NavPointSymbol({
  kind,
  isCompulsory = false,
  navaidType = null,
}: Props): ReactElement {
  const colors = useThemeColors();
  const color =
    kind === 'USER'
      ? colors.brand
      : kind === 'VFR'
        ? colors.mapPoint
        : colors.secondary;
  const path =
    kind === 'NAVAID' ? getNavaidPath(navaidType ?? '') : POINT_PATHS[kind];
  const isFilled = kind === 'USER' || (isCompulsory && kind !== 'NAVAID');
  const isDotted = path === RINGS_PATH;

  return (
    <SymbolCanvas>
      <Path
        d={path}
        fill={colors.mapHalo}
        stroke={colors.mapHalo}
        strokeWidth={4}
        strokeLinejoin="round"
        opacity={0.9}
      />
      <Path
        d={path}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={1.4}
        strokeLinejoin="round"
        strokeLinecap="round"
        strokeDasharray={isDotted ? [0.1, 2.4] : undefined}
      />
      {kind === 'NAVAID' && <Circle r={1.4} fill={color} />}
    </SymbolCanvas>
  );
}
