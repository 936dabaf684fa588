import type {TFunction} from 'i18next';

import type {NotamGap} from '@/domain/notam/coverage';
import {parseQCode} from '@/domain/notam/qCode';
import {POLISH_FIR_CODE, type NotamRelation} from '@/domain/notam/relevance';
import type {Notam} from '@/generated';
import type {Formatters} from '@/i18n/formatters';

type Translate = TFunction<'notam'>;

/** `EPKP · Runway closed`, or `Parachuting` for an area. */
export function getNotamTitle(notam: Notam, t: Translate): string {
  const {subject: subjectCode, condition} = parseQCode(notam.qCode);
  const subject = subjectCode
    ? t(`qCode.subject.${subjectCode}`)
    : t('qCode.unknownSubject');
  const title = condition
    ? t(`qCode.condition.${condition}`, {subject})
    : subject;
  const aerodromeCodes = notam.locations.filter(
    location => location !== POLISH_FIR_CODE,
  );
  return aerodromeCodes.length > 0
    ? `${aerodromeCodes.join(' ')} · ${title}`
    : title;
}

export function describeValidity(
  notam: Notam,
  t: Translate,
  {formatUtcTimestamp}: Formatters,
  nowMs: number,
): string {
  const formatTime = (timeUtc: string): string =>
    formatUtcTimestamp(Date.parse(timeUtc), nowMs);
  const from = formatTime(notam.fromUtc);
  const validity =
    notam.toUtc === null
      ? t('validity.permanent', {from})
      : t(notam.estimatedEnd ? 'validity.estimated' : 'validity.fixed', {
          from,
          to: formatTime(notam.toUtc),
        });
  return notam.schedule === null
    ? validity
    : `${validity}\n${t(notam.periods === null ? 'unparsedSchedule' : 'schedule', {schedule: notam.schedule})}`;
}

/** Null for an item that applies at every level. */
export function describeLevels(
  {lower, upper}: Notam,
  {formatLimit}: Formatters,
): string | null {
  const levels =
    lower &&
    upper &&
    `${formatLimit(lower.ft, lower.ref)}–${formatLimit(upper.ft, upper.ref)}`;
  return levels === 'GND–UNL' ? null : levels;
}

export function describeRelation(
  relation: NotamRelation,
  t: Translate,
  {formatDistance}: Formatters,
): string | null {
  if (relation.kind === 'FIR_WIDE') {
    return t('wholeFir');
  }
  if (relation.kind !== 'NEARBY') {
    return relation.kind === 'UNLOCATED' ? t('unlocated') : null;
  }
  const distance = formatDistance(relation.distanceNm);
  const isInside = relation.distanceNm === 0;
  if (relation.legIndex === null) {
    return isInside ? t('overAerodrome') : t('fromAerodrome', {distance});
  }
  const leg = relation.legIndex + 1;
  return isInside ? t('onLeg', {leg}) : t('fromLeg', {distance, leg});
}

export function describeNotamGap(
  {reason, locations}: NotamGap,
  t: Translate,
): string {
  const locationSentences =
    locations.length > 0
      ? [t('gapLocations', {locations: locations.join(', ')})]
      : [];
  return [...locationSentences, t(`gap.${reason}`), t('gapAdvice')].join(' ');
}
