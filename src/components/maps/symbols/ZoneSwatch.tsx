import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import type {ActivityState} from '@/domain/airspace';
import type {ZoneType} from '@/generated';
import {useThemeColors} from '@/theme';

import {getZoneStyle} from '../zoneStyle';
import {SymbolCanvas} from './SymbolCanvas';

interface Props {
  type: ZoneType;
  appearance: ActivityState;
}

export function ZoneSwatch({type, appearance}: Props): ReactElement {
  const style = getZoneStyle(type, appearance, useThemeColors());
  return (
    <SymbolCanvas>
      <Path
        d="M-10 -4L1 -10L10 -5L8 7L-6 10Z"
        fill={style.fillColor}
        stroke={style.strokeColor}
        strokeWidth={style.strokeWidth}
        strokeLinejoin="round"
      />
    </SymbolCanvas>
  );
}
