import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ZoneType} from '@/generated';
import {useThemeColors} from '@/theme';

import {applyOpacity, getZoneColor, getZoneLabelColor} from '../maps/zoneStyle';
import {Text} from '../Text';

export function ZoneTypeTile({type}: {type: ZoneType}): ReactElement {
  const {t} = useTranslation('airspace');
  const colors = useThemeColors();

  return (
    <View
      className="h-[42px] w-[42px] items-center justify-center rounded-control"
      style={{backgroundColor: applyOpacity(getZoneColor(type, colors), 0.12)}}>
      <Text
        maxFontSizeMultiplier={1}
        className="font-bold text-xs"
        style={{color: getZoneLabelColor(type, colors)}}>
        {type === 'OTHER' ? t('otherType') : type}
      </Text>
    </View>
  );
}
