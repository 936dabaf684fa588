import type {TFunction} from 'i18next';

import {MAXIMUM_REPORTED_VISIBILITY_M} from '@/domain/weather/groups';
import type {
  CloudLayer,
  Group,
  PresentWeather,
  RunwayVisualRange,
  Wind,
} from '@/domain/weather/groups';
import type {Formatters} from '@/i18n/formatters';

export interface WeatherLocale {
  t: TFunction<'weather'>;
  formatters: Formatters;
}

/** Visibility is given in metres below this value, and in kilometres from it. */
const KILOMETER_THRESHOLD_M = 5000;

export function formatVisibility(
  visibilityM: number,
  {formatNumber}: Formatters,
): string {
  if (visibilityM >= MAXIMUM_REPORTED_VISIBILITY_M) {
    return '10+ km';
  }
  return visibilityM < KILOMETER_THRESHOLD_M
    ? `${formatNumber(visibilityM)} m`
    : `${formatNumber(visibilityM / 1000, visibilityM % 1000 === 0 ? 0 : 1)} km`;
}

/** A phrase in lower case, without final punctuation. */
export function describeGroup(group: Group, locale: WeatherLocale): string {
  const {t, formatters} = locale;
  switch (group.kind) {
    case 'WIND':
      return describeWind(group, locale);
    case 'WIND_VARIATION':
      return t('group.windVariation', {
        from: formatters.formatCourseValue(group.fromDeg),
        to: formatters.formatCourseValue(group.toDeg),
      });
    case 'CAVOK':
      return t('group.cavok');
    case 'VISIBILITY':
      return group.visibilityM >= MAXIMUM_REPORTED_VISIBILITY_M
        ? t('group.maximumVisibility')
        : t('group.visibility', {
            distance: formatVisibility(group.visibilityM, formatters),
          });
    case 'MINIMUM_VISIBILITY':
      return appendDetail(
        t('group.minimumVisibility', {
          distance: formatVisibility(group.visibilityM, formatters),
        }),
        group.direction,
      );
    case 'RUNWAY_VISUAL_RANGE':
      return describeRunwayVisualRange(group, locale);
    case 'RUNWAY_STATE':
      return t('group.runwayState', {
        runway: group.runway,
        deposit: t(`group.deposit.${group.deposit ?? 'UNKNOWN'}`),
        token: group.token,
      });
    case 'WEATHER':
      return describeWeather(group.weather, locale);
    case 'RECENT_WEATHER':
      return t('group.recentWeather', {
        weather: describeWeather(group.weather, locale),
      });
    case 'NO_SIGNIFICANT_WEATHER':
      return t('group.noSignificantWeather');
    case 'CLOUD':
      return describeCloud(group, locale);
    case 'NO_CLOUD':
      return t('group.noCloud');
    case 'VERTICAL_VISIBILITY':
      return group.heightFt === null
        ? t('group.unknownVerticalVisibility')
        : t('group.verticalVisibility', {
            height: formatters.formatAltitude(group.heightFt),
          });
    case 'TEMPERATURE':
      return t('group.temperature', {
        temperature: group.temperatureC,
        dewPoint: group.dewPointC,
      });
    case 'FORECAST_TEMPERATURE':
      return t(`group.forecastTemperature.${group.extreme}`, {
        temperature: group.temperatureC,
        hour: String(group.hourUtc).padStart(2, '0'),
      });
    case 'PRESSURE':
      return t('group.pressure', {qnh: group.qnhHpa});
    case 'WIND_SHEAR':
      return group.runway === null
        ? t('group.windShearAllRunways')
        : t('group.windShear', {runway: group.runway});
    case 'TREND_TIME':
      return t(`group.trendTime.${group.indicator}`, {time: group.timeUtc});
    case 'NO_SIGNIFICANT_CHANGE':
      return t('group.noSignificantChange');
    case 'MISSING':
      return t(`group.missing.${group.element}`);
    case 'UNRECOGNIZED':
      return t('group.unrecognized', {token: group.token});
  }
}

function appendDetail(phrase: string, detail: string | null): string {
  return detail === null ? phrase : `${phrase} (${detail})`;
}

function describeWind(
  {directionDeg, speedKt, gustKt}: Wind,
  {t, formatters}: WeatherLocale,
): string {
  if (speedKt === 0 && gustKt === null) {
    return t('group.calm');
  }
  const speed = formatters.formatSpeed(speedKt);
  const wind =
    directionDeg === null
      ? t('group.variableWind', {speed})
      : t('group.wind', {
          direction: formatters.formatCourseValue(directionDeg),
          speed,
        });
  return gustKt === null
    ? wind
    : t('group.gust', {wind, speed: formatters.formatSpeed(gustKt)});
}

function describeRunwayVisualRange(
  {runway, rangeM, bound, maximumRangeM, tendency}: RunwayVisualRange,
  {t, formatters}: WeatherLocale,
): string {
  const distance = formatVisibility(rangeM, formatters);
  const minimum =
    bound === null ? distance : t(`group.rangeBound.${bound}`, {distance});
  const range =
    maximumRangeM === null
      ? minimum
      : `${minimum} – ${formatVisibility(maximumRangeM, formatters)}`;
  return appendDetail(
    t('group.runwayVisualRange', {runway, range}),
    tendency && t(`group.tendency.${tendency}`),
  );
}

function describeCloud(
  {amount, baseFt, type}: CloudLayer,
  {t, formatters}: WeatherLocale,
): string {
  const cloud = appendDetail(
    t(`group.cloudAmount.${amount ?? 'UNKNOWN'}`),
    type && t(`group.cloudType.${type}`),
  );
  return baseFt === null
    ? t('group.cloudWithoutBase', {cloud})
    : t('group.cloud', {cloud, height: formatters.formatAltitude(baseFt)});
}

function describeWeather(weather: PresentWeather, {t}: WeatherLocale): string {
  const {
    intensity,
    isInVicinity,
    precipitationDescriptor: descriptor,
    precipitation,
    phenomenon,
  } = weather;
  const conjunction = ` ${t('and')} `;
  const phrases: string[] = [];
  if (precipitation.length > 0) {
    const form =
      descriptor === 'SH' || descriptor === 'FZ' ? descriptor : 'PLAIN';
    phrases.push(
      t(`precipitationForm.${form}`, {
        types: precipitation
          .map(code => t(`precipitation.${code}`))
          .join(conjunction),
      }),
    );
  }
  if (phenomenon !== null) {
    phrases.push(t(`phenomenon.${phenomenon}`));
  }
  // The intensity sign qualifies the precipitation, never the thunderstorm or the fog beside it.
  if (intensity !== 'MODERATE') {
    phrases[0] = t(`intensity.${intensity}`, {weather: phrases[0]});
  }
  if (descriptor === 'TS') {
    phrases[0] = t('precipitationForm.TS', {weather: phrases[0]});
  }
  const description = phrases.join(conjunction);
  return isInVicinity
    ? t('group.vicinity', {weather: description})
    : description;
}
