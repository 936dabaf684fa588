import {PHENOMENON_CODES, PRECIPITATION_CODES} from './groups';
import type {PhenomenonCode, PrecipitationCode, PresentWeather} from './groups';

const WEATHER_PATTERN = new RegExp(
  `^(-|\\+|VC)?(?:(SH|TS|FZ)?((?:${PRECIPITATION_CODES.join('|')}){1,3}))?(${PHENOMENON_CODES.join('|')})?$`,
);

/** Decodes a weather code of WMO table 4678, such as `-SHRASN`; null for any other text. */
export function decodeWeatherCode(code: string): PresentWeather | null {
  const [, prefix, descriptor, precipitation, phenomenon] =
    WEATHER_PATTERN.exec(code) ?? [];
  if (!precipitation && !phenomenon) {
    return null;
  }
  return {
    intensity: prefix === '-' ? 'LIGHT' : prefix === '+' ? 'HEAVY' : 'MODERATE',
    isInVicinity: prefix === 'VC',
    precipitationDescriptor: (descriptor ??
      null) as PresentWeather['precipitationDescriptor'],
    precipitation: (precipitation?.match(/../g) ?? []) as PrecipitationCode[],
    phenomenon: (phenomenon ?? null) as PhenomenonCode | null,
  };
}
