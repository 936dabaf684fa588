import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {
  getAcceptedAltitudeFt,
  type PreviewPoint,
} from '@/domain/flightPlan/previewImport';
import {useFormatters} from '@/hooks/useFormatters';
import {useThemeColors} from '@/theme';

interface PreviewPointRowProps {
  previewPoint: PreviewPoint;
  isLast: boolean;
  defaultAltitudeFt: number;
  /** False if the file has no altitudes at all, which one notice says for every leg. */
  isAltitudeExpected: boolean;
}

export function PreviewPointRow({
  previewPoint,
  isLast,
  defaultAltitudeFt,
  isAltitudeExpected,
}: PreviewPointRowProps): ReactElement {
  const {t} = useTranslation('flightPlan');
  const {formatAltitude} = useFormatters();
  const colors = useThemeColors();
  const {point, fileLabel, fileAltitudeFt, mergedLabels} = previewPoint;
  const acceptedAltitudeFt = getAcceptedAltitudeFt(previewPoint);
  const isMatched = point.refKind !== 'COORD';
  const details = [
    point.name ?? formatCoordinates(point),
    fileLabel !== null &&
      ![point.label, point.name].includes(fileLabel) &&
      t('fileLabel', {label: fileLabel}),
  ].filter(detail => detail && detail !== point.label);

  return (
    <View className="flex-row gap-3 py-3">
      <View className="flex-1">
        <Text className="font-bold text-lg">{point.label}</Text>
        {details.length > 0 && (
          <Text className="text-sm text-secondary">{details.join(' · ')}</Text>
        )}
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Badge
            tone={isMatched ? 'success' : 'brand'}
            label={t(isMatched ? 'matched' : 'newUserPoint')}
          />
          {mergedLabels.length > 0 && (
            <Badge
              tone="caution"
              label={t('merged', {labels: mergedLabels.join(', ')})}
            />
          )}
          {!isLast && isAltitudeExpected && acceptedAltitudeFt === null && (
            <Badge
              tone="caution"
              label={
                fileAltitudeFt === null
                  ? t('altitudeMissing')
                  : t('altitudeReplaced', {
                      altitude: formatAltitude(fileAltitudeFt),
                    })
              }
            />
          )}
        </View>
      </View>
      {!isLast && (
        <View className="flex-row items-center gap-1 self-end">
          <Text isTabular className="font-semibold">
            {formatAltitude(acceptedAltitudeFt ?? defaultAltitudeFt)}
          </Text>
          <ArrowDown size={16} color={colors.route} />
        </View>
      )}
    </View>
  );
}
