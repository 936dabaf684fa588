import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {
  type AnalysisBadges,
  useAnalysisBadges,
} from '@/components/airspace/useAnalysisBadges';
import {useZoneText, type ZoneText} from '@/components/airspace/useZoneText';
import {useFormatters} from '@/hooks/useFormatters';
import type {Formatters} from '@/i18n/formatters';

/** What the functions in `text/` need to word a briefing. */
export interface BriefingLocale {
  t: TFunction<'briefing'>;
  translateWeather: TFunction<'weather'>;
  translateNotam: TFunction<'notam'>;
  translateAirspace: TFunction<'airspace'>;
  translateFuel: TFunction<'fuel'>;
  translateMap: TFunction<'map'>;
  formatters: Formatters;
  badges: AnalysisBadges;
  zoneText: ZoneText;
}

export function useBriefingLocale(): BriefingLocale {
  return {
    t: useTranslation('briefing').t,
    translateWeather: useTranslation('weather').t,
    translateNotam: useTranslation('notam').t,
    translateAirspace: useTranslation('airspace').t,
    translateFuel: useTranslation('fuel').t,
    translateMap: useTranslation('map').t,
    formatters: useFormatters(),
    badges: useAnalysisBadges(),
    zoneText: useZoneText(),
  };
}
