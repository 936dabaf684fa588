import {useAtomValue} from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {directPathAtom} from '@/atoms/route';
import {ModeToggle} from '@/components/ModeToggle';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useFormatters} from '@/hooks/useFormatters';
import {useThemeColors} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {StripRow} from '../components/StripRow';
import type {FlySheet} from '../flySheet';
import {useEteText} from '../hooks/useEteText';
import type {Flight} from '../hooks/useFlight';

interface Props {
  flight: Flight;
  isLarge: boolean;
  onOpenSheet: (sheet: FlySheet) => void;
}

/** A smaller distance off course is displayed as 0.0, and has no side. */
const MIN_SIDED_CROSS_TRACK_NM = 0.05;
const MAX_LARGE_LABEL_LENGTH = 8;

/** The next point, the way to it, and the mode switch. */
export function NavigationStrip({
  flight: {activeLeg, guidance, signal, permission},
  isLarge,
  onOpenSheet,
}: Props): ReactElement {
  const {t} = useTranslation('fly');
  const {distanceUnit, formatDistanceValue, formatCourseValue} =
    useFormatters();
  const getEteText = useEteText();
  const colors = useThemeColors();
  const isDirect =
    useAtomValue(directPathAtom) !== null && activeLeg?.index === 0;
  const nextLabel = activeLeg?.to.label ?? t('strip.noRoute');
  const crossTrackNm = guidance?.crossTrackNm ?? 0;
  const side = t(crossTrackNm < 0 ? 'strip.left' : 'strip.right');
  const hasNoGps = signal === 'LOST' && permission !== 'DENIED';

  return (
    <View className="gap-1 px-4 pb-2.5 pt-2">
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={t('strip.nextPoint', {point: nextLabel})}
          className="min-h-14 flex-1 justify-center"
          onPress={() => onOpenSheet(activeLeg ? 'ROUTE' : 'NEAREST')}>
          <Text
            maxFontSizeMultiplier={1.1}
            className="font-semibold text-xs text-on-panel-secondary">
            {t(isDirect ? 'strip.direct' : 'strip.next')}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className={mergeClassNames(
                'shrink font-bold',
                nextLabel.length > MAX_LARGE_LABEL_LENGTH
                  ? 'text-2xl'
                  : 'text-3xl',
                activeLeg ? 'text-on-panel-route' : 'text-on-panel-secondary',
              )}>
              {nextLabel}
            </Text>
            <ChevronDown size={20} color={colors.onPanelSecondary} />
          </View>
        </Touchable>
        <ModeToggle />
      </View>
      {hasNoGps && (
        <Text
          role="alert"
          className="py-2 font-bold text-3xl text-on-panel-alert">
          {t('location.lost')}
        </Text>
      )}
      {!hasNoGps && activeLeg && (
        <StripRow
          isStale={signal !== 'LIVE'}
          isLarge={isLarge}
          fields={[
            {
              label: t('strip.distance'),
              value: guidance && formatDistanceValue(guidance.distanceNm),
              unit: distanceUnit,
            },
            {label: t('strip.ete'), ...getEteText(guidance?.eteMin ?? null)},
            {
              label: t('strip.bearing'),
              value: guidance && formatCourseValue(guidance.bearingMagDeg),
              unit: '°M',
            },
            {
              label: t('strip.offCourse'),
              value:
                guidance &&
                formatDistanceValue(Math.abs(crossTrackNm)) +
                  (Math.abs(crossTrackNm) < MIN_SIDED_CROSS_TRACK_NM
                    ? ''
                    : ` ${side}`),
              tone: guidance?.isOffCourse ? 'alert' : 'normal',
            },
          ]}
        />
      )}
    </View>
  );
}
