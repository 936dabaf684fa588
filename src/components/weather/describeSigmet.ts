import type {TFunction} from 'i18next';

import {getSigmetLabel, summarizeSigmet} from '@/domain/weather/sigmets';
import type {Sigmet} from '@/generated';

/** `Thunderstorms, embedded` */
export function describeSigmet(
  sigmet: Sigmet,
  t: TFunction<'weather'>,
): string {
  const {hazard, qualifier} = summarizeSigmet(sigmet.raw);
  const title = hazard ? t(`sigmet.hazard.${hazard}`) : getSigmetLabel(sigmet);
  return qualifier ? `${title}, ${t(`sigmet.qualifier.${qualifier}`)}` : title;
}
