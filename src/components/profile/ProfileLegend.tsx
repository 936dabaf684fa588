import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, type PathProps} from 'react-native-svg';

import {MIN_HEIGHT_FT} from '@/domain/routeAnalysis';
import {useFormatters} from '@/hooks/useFormatters';
import {useThemeColors} from '@/theme';

import {Text} from '../Text';
import {
  BELOW_MSA_OPACITY,
  DANGER_OPACITY,
  MIN_HEIGHT_DASHES,
  MSA_DASHES,
  TRANSITION_DASHES,
} from './paths';

const LINE = 'M0 5H14';
const TRIANGLE = 'M3.5 8.5L7 1.5L10.5 8.5Z';

/** The two terrain lines; with `isComplete`, every line and symbol. */
export function ProfileLegend({
  isComplete,
}: {
  isComplete: boolean;
}): ReactElement {
  const {t} = useTranslation('profile');
  const {formatAltitude} = useFormatters();
  const colors = useThemeColors();
  const terrainEntries: [string, PathProps][] = [
    [t('legend.msa'), {stroke: colors.profileMsa, strokeDasharray: MSA_DASHES}],
    [
      t('legend.minHeight', {height: formatAltitude(MIN_HEIGHT_FT)}),
      {stroke: colors.profileMinHeight, strokeDasharray: MIN_HEIGHT_DASHES},
    ],
  ];
  const otherEntries: [string, PathProps][] = [
    [t('legend.altitude'), {stroke: colors.route, strokeWidth: 2.6}],
    [
      t('legend.transition'),
      {stroke: colors.route, strokeDasharray: TRANSITION_DASHES},
    ],
    [
      t('legend.conflict'),
      {stroke: colors.zoneRestricted, strokeWidth: 9, opacity: DANGER_OPACITY},
    ],
    [
      t('legend.belowMsa'),
      {
        stroke: colors.profileBelowMsa,
        strokeWidth: 9,
        opacity: BELOW_MSA_OPACITY,
      },
    ],
    [t('legend.vfrPoint'), {d: TRIANGLE, fill: colors.foreground}],
    [
      t('legend.ifrPoint'),
      {d: TRIANGLE, stroke: colors.foreground, strokeWidth: 1},
    ],
  ];

  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-0.5">
      {[...terrainEntries, ...(isComplete ? otherEntries : [])].map(
        ([label, pathProps]) => (
          <View key={label} className="flex-row items-center gap-1">
            <Svg width={14} height={10}>
              <Path d={LINE} fill="none" strokeWidth={1.4} {...pathProps} />
            </Svg>
            <Text className="text-xs text-secondary">{label}</Text>
          </View>
        ),
      )}
    </View>
  );
}
