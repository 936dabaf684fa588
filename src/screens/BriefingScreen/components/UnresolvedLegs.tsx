import type {ReactElement} from 'react';

import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import {
  type AltitudeSuggestion,
  HIGHEST_CANDIDATE_FT,
} from '@/domain/briefing/altitudeSuggestions';

import {useBriefingLocale} from '../hooks/useBriefingLocale';

interface UnresolvedLegsProps {
  kind: 'NONE' | 'NO_MSA';
  suggestions: AltitudeSuggestion[];
}

/** One card for all the legs that get no altitude for the reason `kind`. */
export function UnresolvedLegs({
  kind,
  suggestions,
}: UnresolvedLegsProps): ReactElement | null {
  const {t, formatters} = useBriefingLocale();
  const legNumbers = suggestions.flatMap(suggestion =>
    suggestion.kind === kind && suggestion.legIndex !== null
      ? suggestion.legIndex + 1
      : [],
  );

  if (legNumbers.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" className="font-semibold">
        {t(`altitude.${kind}.title`, {
          count: legNumbers.length,
          legs: legNumbers.join(', '),
        })}
      </Text>
      <Text className="text-sm text-secondary">
        {t(`altitude.${kind}.detail`, {
          altitude: formatters.formatAltitude(HIGHEST_CANDIDATE_FT),
        })}
      </Text>
    </Card>
  );
}
