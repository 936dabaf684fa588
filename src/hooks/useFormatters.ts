import {atom, useAtomValue} from 'jotai';

import {settingsAtom} from '@/atoms/settings';
import {i18n, resolveLanguage} from '@/i18n';
import {createFormatters, type Formatters} from '@/i18n/formatters';

// Separate atoms keep the formatters' identity when another setting changes.
const languageAtom = atom(get => resolveLanguage(get(settingsAtom).language));
const distanceUnitAtom = atom(get => get(settingsAtom).distanceUnit);
const speedUnitAtom = atom(get => get(settingsAtom).speedUnit);
const altitudeUnitAtom = atom(get => get(settingsAtom).altitudeUnit);

const formattersAtom = atom(get => {
  const language = get(languageAtom);
  return createFormatters(i18n.getFixedT(language), language, {
    distanceUnit: get(distanceUnitAtom),
    speedUnit: get(speedUnitAtom),
    altitudeUnit: get(altitudeUnitAtom),
  });
});

export function useFormatters(): Formatters {
  return useAtomValue(formattersAtom);
}
