import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type AirspaceZone,
  getPlanDay,
  getScheduledVolumes,
  getZoneActivity,
  type PlanView,
} from '@/domain/airspace';
import {overlapsWindow} from '@/domain/time';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';
import {useThemeColors} from '@/theme';

import {getZoneColor} from '../maps/zoneStyle';
import {Text} from '../Text';
import {BadgeRow} from './BadgeRow';
import {DayTimeline} from './DayTimeline';
import {type BadgeContent, REASON_TONES} from './tones';
import {useZoneText} from './useZoneText';
import {ZoneRowLayout} from './ZoneRowLayout';

interface ZoneRowProps {
  zone: AirspaceZone;
  view: PlanView;
  /** From the aircraft to the zone's edge; 0 means inside. */
  distanceNm?: number;
  onPress?: () => void;
}

/** A zone with its activity during `view.window`, and its other reservations of that plan day. */
export function ZoneRow({
  zone,
  view: {timeline, window},
  distanceNm,
  onPress,
}: ZoneRowProps): ReactElement {
  const {t} = useTranslation('airspace');
  const {formatDistance} = useFormatters();
  const {describeReason, describeVolume, describeValidity} = useZoneText();
  const colors = useThemeColors();
  const nowMs = useNow();
  const {reason, validity} = getZoneActivity(zone, timeline, window);
  const day = getPlanDay(window.fromMs);
  const dayVolumes = getScheduledVolumes(zone, timeline, {
    fromMs: day.fromMs,
    toMs: day.toMs - 1,
  });

  const badges: BadgeContent[] = [];
  if (distanceNm !== undefined) {
    badges.push(
      distanceNm === 0
        ? {label: t('atPosition'), tone: 'brand'}
        : {
            label: t('distanceAway', {distance: formatDistance(distanceNm)}),
            tone: 'neutral',
          },
    );
  }
  const isScheduled = reason === 'RESERVED' || reason === 'NOTAM_IN_EFFECT';
  if (!isScheduled || dayVolumes.length === 0) {
    const isReservedAtOtherTime =
      reason === 'NOT_RESERVED' && dayVolumes.length > 0;
    badges.push({
      label: isReservedAtOtherTime
        ? t('reason.INACTIVE')
        : describeReason(reason, window.toMs),
      tone: REASON_TONES[reason],
    });
  }
  for (const volume of dayVolumes) {
    const period = volume.period ?? day;
    const otherTone = period.fromMs > window.toMs ? 'caution' : 'neutral';
    badges.push({
      label: describeVolume(volume, zone, window.toMs),
      tone: overlapsWindow(period, window) ? 'danger' : otherTone,
    });
  }
  const validityLabel = describeValidity(validity, zone);
  if (validityLabel !== null) {
    badges.push({label: validityLabel, tone: 'caution'});
  }
  const remarks = [
    ...new Set([
      zone.remarks,
      ...dayVolumes.map(volume => volume.reservation?.remarks),
    ]),
  ].filter(Boolean);

  return (
    <ZoneRowLayout zone={zone} onPress={onPress}>
      <BadgeRow badges={badges} />
      {dayVolumes.length > 0 && (
        <DayTimeline
          day={day}
          periods={dayVolumes.map(volume => volume.period ?? day)}
          color={getZoneColor(zone.type, colors)}
          markerMs={nowMs}
        />
      )}
      {remarks.length > 0 && (
        <Text className="text-xs text-secondary">{remarks.join(' · ')}</Text>
      )}
    </ZoneRowLayout>
  );
}
