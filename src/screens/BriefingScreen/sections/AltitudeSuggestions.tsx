import {useStore} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import {type ReactElement, useMemo, useState} from 'react';

import {activeRouteAtom} from '@/atoms/route';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {
  type AltitudeSuggestion,
  suggestAltitudes,
} from '@/domain/briefing/altitudeSuggestions';
import type {Route} from '@/domain/route/route';
import type {AnalysisInput} from '@/domain/routeAnalysis';
import {useRouteEditor} from '@/hooks/useRouteEditor';

import {UnresolvedLegs} from '../components/UnresolvedLegs';
import type {Briefing} from '../hooks/useBriefing';
import {useBriefingLocale} from '../hooks/useBriefingLocale';
import {listAirspaceGaps} from '../text/describeRouteCheck';

interface AltitudeSuggestionsProps {
  input: AnalysisInput;
  briefing: Briefing;
}

type FoundSuggestion = Extract<AltitudeSuggestion, {kind: 'FOUND'}>;

export function AltitudeSuggestions({
  input,
  briefing,
}: AltitudeSuggestionsProps): ReactElement {
  const locale = useBriefingLocale();
  const {t, formatters} = locale;
  const {applyEdit, undo} = useRouteEditor();
  const {analysis, flight} = briefing;
  const suggestions = useMemo(
    () => suggestAltitudes(input, analysis),
    [input, analysis],
  );
  const [applied, setApplied] = useState<{
    suggestion: FoundSuggestion;
    route: Route;
  } | null>(null);
  const store = useStore();
  const isIncomplete = listAirspaceGaps(briefing, locale).length > 0;

  function applySuggestion(suggestion: FoundSuggestion): void {
    if (applyEdit(suggestion.edit)) {
      setApplied({suggestion, route: store.get(activeRouteAtom)});
    }
  }

  function describeResult(
    key: 'found' | 'applied',
    {legIndex, altitudeFt}: FoundSuggestion,
  ): string {
    const altitude = formatters.formatAltitude(altitudeFt);
    return legIndex === null
      ? t(`altitude.${key}.route`, {altitude})
      : t(`altitude.${key}.leg`, {altitude, leg: legIndex + 1});
  }

  return (
    <>
      {/* After another edit, Undo would no longer take back the suggestion. */}
      {applied?.route === flight.route && (
        <Notice
          tone="brand"
          icon={Check}
          message={describeResult('applied', applied.suggestion)}
          action={{label: t('altitude.undo'), onPress: undo}}
        />
      )}
      {suggestions
        .filter(suggestion => suggestion.kind === 'FOUND')
        .map(suggestion => (
          <Card key={suggestion.legIndex ?? 'route'}>
            <Text role="heading" className="font-semibold">
              {describeResult('found', suggestion)}
            </Text>
            <Text className="text-sm text-secondary">
              {t('altitude.FOUND.detail')}
            </Text>
            {isIncomplete && (
              <Text className="text-sm text-caution">
                {t('altitude.incomplete')}
              </Text>
            )}
            <Button
              className="mt-3"
              size="small"
              variant="secondary"
              label={t('altitude.use', {
                altitude: formatters.formatAltitude(suggestion.altitudeFt),
              })}
              onPress={() => applySuggestion(suggestion)}
            />
          </Card>
        ))}
      <UnresolvedLegs kind="NONE" suggestions={suggestions} />
      <UnresolvedLegs kind="NO_MSA" suggestions={suggestions} />
    </>
  );
}
