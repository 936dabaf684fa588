import type {FlightCategory} from '@/domain/weather/flightCategory';
import type {ColorToken} from '@/theme/colors';
import type {Tone} from '@/theme/tones';

export const CATEGORY_TONES = {
  VMC: 'success',
  MARGINAL: 'caution',
  BELOW_VMC: 'danger',
  UNKNOWN: 'neutral',
} as const satisfies Record<FlightCategory, Tone>;

export const CATEGORY_COLOR_TOKENS: Record<FlightCategory, ColorToken> = {
  VMC: 'weatherVmc',
  MARGINAL: 'weatherMarginal',
  BELOW_VMC: 'weatherBelowVmc',
  UNKNOWN: 'disabled',
};
