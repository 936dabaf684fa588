import {useTranslation} from 'react-i18next';

import {
  type ActivityReason,
  type AirspaceZone,
  getEntryRequirement,
  getPlanDay,
  isWideNotamArea,
  startsAtSurface,
  type ZoneValidity,
  type ZoneVolume,
} from '@/domain/airspace';
import {parseQCode} from '@/domain/notam/qCode';
import type {TimeWindow} from '@/domain/time';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

export interface ZoneText {
  /** `08:00–16:00Z`, with dates outside the current plan day. */
  formatPeriod(period: TimeWindow): string;
  /** `Class D · ATC clearance required · Tower 123.255` */
  describeZone(zone: AirspaceZone): string;
  /** `untilMs` is the end of the time that was checked. */
  describeReason(reason: ActivityReason, untilMs: number): string;
  /** `Planned 08:00–16:00Z · up to 5,500 ft`; the band appears where it is not the zone's. */
  describeVolume(
    volume: ZoneVolume,
    zone: AirspaceZone,
    untilMs: number,
  ): string;
  describeValidity(validity: ZoneValidity, zone: AirspaceZone): string | null;
}

const ZONE_USES = [
  'PARACHUTING',
  'AEROBATICS',
  'AEROCLUB',
  'ULTRALIGHT',
  'HANG_GLIDING',
  'GLIDING',
] as const;

export function useZoneText(): ZoneText {
  const {t} = useTranslation('airspace');
  const {t: translateNotam} = useTranslation('notam');
  const {
    formatLimit,
    formatLimits,
    formatUtcRange,
    formatUtcDate,
    formatUtcDateTime,
  } = useFormatters();
  const nowMs = useNow();
  const today = getPlanDay(nowMs);

  function describeNotams({
    name,
    notam,
    announcements = [],
  }: AirspaceZone): string[] {
    if (!notam) {
      return announcements.map(({id}) => `NOTAM ${id}`);
    }
    const {subject} = parseQCode(notam.qCode);
    return [
      name.includes(notam.id) ? '' : `NOTAM ${notam.id}`,
      subject ? translateNotam(`qCode.subject.${subject}`) : '',
      notam.outline === 'EXACT' ? '' : t('approximateOutline'),
    ];
  }

  const text: ZoneText = {
    formatPeriod({fromMs, toMs}) {
      if (toMs === Infinity) {
        return t('period.openEnded', {time: formatUtcDateTime(fromMs, nowMs)});
      }
      const startDay = getPlanDay(fromMs);
      if (toMs > startDay.toMs) {
        return `${formatUtcDateTime(fromMs, nowMs)}–${formatUtcDateTime(toMs, nowMs)}`;
      }
      const range = formatUtcRange(fromMs, toMs);
      return startDay.fromMs === today.fromMs
        ? range
        : `${formatUtcDate(fromMs, nowMs)} ${range}`;
    },
    describeZone(zone) {
      const use = ZONE_USES.find(name => name === zone.activity);
      const requirement = getEntryRequirement(zone);
      return [
        zone.class && t('class', {name: zone.class}),
        use ? t(`use.${use}`) : zone.sourceTypeName,
        ...describeNotams(zone),
        requirement !== 'NONE' &&
          !isWideNotamArea(zone) &&
          t(`requirement.${requirement}`),
        ...zone.frequencies.map(({label, mhz}) => `${label} ${mhz}`),
      ]
        .filter(Boolean)
        .join(' · ');
    },
    describeReason: (reason, untilMs) =>
      t(
        `reason.${reason === 'NO_PLAN' && untilMs > today.toMs ? 'PLAN_NOT_PUBLISHED' : reason}`,
      ),
    describeVolume({limits, period, reservation, reason}, zone, untilMs) {
      if (period === null) {
        return text.describeReason(reason, untilMs);
      }
      const time = t(`period.${reservation?.status ?? 'NOTAM'}`, {
        range: text.formatPeriod(period),
      });
      const band = formatLimits(limits);
      if (band === formatLimits(zone)) {
        return time;
      }
      return `${time} · ${startsAtSurface(limits) ? t('upTo', {upper: formatLimit(limits.upperFt, limits.upperRef)}) : band}`;
    },
    describeValidity(validity, {activeFromUtc}) {
      if (validity === 'NOT_STARTED' && activeFromUtc !== null) {
        return t('validity.NOT_STARTED', {
          time: formatUtcDateTime(Date.parse(activeFromUtc), nowMs),
        });
      }
      return validity === 'ENDED' ? t('validity.ENDED') : null;
    },
  };
  return text;
}
