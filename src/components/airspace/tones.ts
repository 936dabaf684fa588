import type {ActivityReason} from '@/domain/airspace';
import type {Severity} from '@/domain/routeAnalysis';
import type {Tone} from '@/theme';

export interface BadgeContent {
  label: string;
  tone: Tone;
}

export const REASON_TONES: Record<ActivityReason, Tone> = {
  ALWAYS_ACTIVE: 'brand',
  RESERVED: 'danger',
  NOTAM_IN_EFFECT: 'danger',
  NOTAM_APPROXIMATE: 'caution',
  NO_PLAN: 'caution',
  PUBLISHED_HOURS: 'caution',
  OUTSIDE_VALIDITY: 'caution',
  NOT_RESERVED: 'neutral',
  NOTAM_NOT_IN_EFFECT: 'neutral',
  ADVISORY: 'neutral',
  INFORMATION: 'neutral',
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  CONFLICT: 'danger',
  UNKNOWN: 'caution',
  CAUTION: 'caution',
  ADVISORY: 'neutral',
  CLEAR: 'neutral',
};
