import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Leg} from '@/domain/route/legs';
import type {Crossing} from '@/domain/routeAnalysis';
import {useFormatters} from '@/hooks/useFormatters';

import {Text} from '../Text';
import {BadgeRow} from './BadgeRow';
import {type BadgeContent, REASON_TONES, SEVERITY_TONES} from './tones';
import {useZoneText} from './useZoneText';
import {ZoneRowLayout} from './ZoneRowLayout';

interface CrossingRowProps {
  crossing: Crossing;
  leg: Leg;
  onPress?: () => void;
}

/** A zone on the route: where and when it is crossed, how the flight passes it, and its activity. */
export function CrossingRow({
  crossing,
  leg,
  onPress,
}: CrossingRowProps): ReactElement {
  const {t} = useTranslation('airspace');
  const {formatAltitude, formatDistance, formatDistanceValue, formatUtcRange} =
    useFormatters();
  const {describeReason, describeVolume, describeValidity} = useZoneText();
  const {zone, severity, position, phase, activity, volume, isNearInTime} =
    crossing;

  const relation = t(`relation.${position.relation}`, {
    margin: formatAltitude(position.marginFt ?? 0),
  });
  const passage =
    phase === 'CRUISE' ? relation : t(`phase.${phase}`, {relation});
  const badges: BadgeContent[] = [
    {
      label:
        severity === 'CLEAR' || severity === 'ADVISORY'
          ? passage
          : `${t(`severity.${severity}`)} · ${passage}`,
      tone: SEVERITY_TONES[severity],
    },
    volume === null
      ? {
          label: describeReason(activity.reason, leg.endMs),
          tone: REASON_TONES[activity.reason],
        }
      : {
          label: describeVolume(volume, zone, leg.endMs),
          tone: isNearInTime ? 'caution' : REASON_TONES[volume.reason],
        },
  ];
  for (const label of [
    isNearInTime ? t('nearInTime') : null,
    describeValidity(activity.validity, zone),
  ]) {
    if (label !== null) {
      badges.push({label, tone: 'caution'});
    }
  }

  return (
    <ZoneRowLayout zone={zone} onPress={onPress}>
      <Text isTabular className="text-sm">
        {t('crossing', {
          distances: `${formatDistanceValue(crossing.entryNm)}–${formatDistance(crossing.exitNm)}`,
          point: leg.from.label,
          times: formatUtcRange(crossing.entryMs, crossing.exitMs),
        })}
      </Text>
      <BadgeRow badges={badges} />
    </ZoneRowLayout>
  );
}
