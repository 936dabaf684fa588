import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import {Notice} from '@/components/Notice';
import {SearchResultRow} from '@/components/search/SearchResultRow';
import type {PointInputError} from '@/domain/search/suggestPoints';

import {PendingPoints} from '../components/PendingPoints';
import type {PointInput} from '../hooks/usePointInput';

export function SuggestionPanel({
  input: {suggestions, addPoints},
}: {
  input: PointInput;
}): ReactElement | null {
  const {t} = useTranslation('planner');
  const hasData = [useAerodromes(), useNavPoints()].every(
    ({asOfMs}) => asOfMs !== null,
  );

  function describeError(error: PointInputError): string {
    switch (error.code) {
      case 'invalidCoordinates':
        return t(`coordinateError.${error.cause}`);
      case 'tooManyPoints':
        return t('validation.tooManyPoints');
      case 'unknownPoint':
        return hasData
          ? t('input.unknownPoint', {token: error.token})
          : t('input.dataMissing');
    }
  }

  if (suggestions.kind === 'none') {
    return null;
  }
  return (
    <ScrollView
      className="max-h-[60%] shrink-0 grow-0 border-b border-border"
      contentContainerClassName="px-4 pb-2"
      keyboardShouldPersistTaps="handled">
      {suggestions.kind === 'error' && (
        <Notice className="my-1" message={describeError(suggestions.error)} />
      )}
      {suggestions.kind === 'hits' &&
        suggestions.hits.map(hit => (
          <SearchResultRow
            key={hit.item.id}
            hit={hit}
            onPress={() => addPoints([hit.item.point])}
          />
        ))}
      {suggestions.kind === 'points' && (
        <PendingPoints
          points={suggestions.points}
          onAdd={() => addPoints(suggestions.points)}
        />
      )}
    </ScrollView>
  );
}
