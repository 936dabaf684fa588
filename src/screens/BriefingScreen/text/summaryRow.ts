import type {SourceGap} from '@/domain/briefing/sourceGap';
import type {Tone} from '@/theme';

import type {BriefingLocale} from '../hooks/useBriefingLocale';

export const HAZARD_TOPICS = [
  'airspace',
  'terrain',
  'weather',
  'sigmet',
  'notam',
] as const;
export const PLANNING_TOPICS = ['fuel', 'daylight', 'frequencies'] as const;
export const TOPICS = [...HAZARD_TOPICS, ...PLANNING_TOPICS];
export type Topic = (typeof TOPICS)[number];

export interface Finding {
  title: string;
  details: string[];
  tone: Tone;
}

export interface SummaryRow extends Finding {
  topic: Topic;
  isChecked: boolean;
}

export function describeSourceGap(
  gap: SourceGap | null,
  nowMs: number,
  {t, formatters}: BriefingLocale,
): string | null {
  if (gap?.reason === 'OUTDATED') {
    return t('gap.OUTDATED', {
      time: formatters.formatUtcDateTime(gap.asOfMs, nowMs),
    });
  }
  return gap && t(`gap.${gap.reason}`);
}

/**
 * With a gap, a warning is still shown and marked as incomplete. Any other finding, or none,
 * reads "not checked".
 */
export function createSummaryRow(
  topic: Topic,
  finding: Finding | null,
  gapReasons: (string | null | false)[],
  {t}: BriefingLocale,
): SummaryRow {
  const reasons = [...new Set(gapReasons)].filter(
    reason => typeof reason === 'string',
  );
  if (finding && reasons.length === 0) {
    return {...finding, topic, isChecked: true};
  }
  const reason = reasons.join(' ');
  if (finding?.tone === 'danger' || finding?.tone === 'caution') {
    const details = [...finding.details, t('notFullyChecked', {reason})];
    return {...finding, details, topic, isChecked: true};
  }
  return {
    topic,
    title: t(`notChecked.${topic}`),
    details: [reason],
    tone: 'neutral',
    isChecked: false,
  };
}
