import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useAerodromes} from '@/api/useAerodromes';
import {MIN_QUERY_LENGTH} from '@/domain/search/searchIndex';
import type {SearchHit} from '@/domain/search/searchItems';
import {MAX_SUGGESTION_COUNT, searchItems} from '@/domain/search/searchItems';
import type {Aerodrome} from '@/generated';
import {useSearchIndex} from '@/hooks/useSearchIndex';

import {SearchResultRow} from './search/SearchResultRow';
import {SearchField} from './SearchField';
import {Text} from './Text';

interface AerodromePickerProps {
  label: string;
  /** Keep it null for a field that only reports each choice. */
  value: Aerodrome | null;
  onChange: (aerodrome: Aerodrome) => void;
  /** Called when the text of a chosen aerodrome is edited or cleared. */
  onClear?: () => void;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  error?: string;
}

/** The suggestions are in normal flow, so place it in a scroll view that persists taps. */
export function AerodromePicker({
  label,
  value,
  onChange,
  onClear,
  isLabelHidden = false,
  error,
}: AerodromePickerProps): ReactElement {
  const {t} = useTranslation('search');
  const index = useSearchIndex();
  const hasData = (useAerodromes().data?.aerodromes.length ?? 0) > 0;
  const [typedText, setTypedText] = useState<string | null>(null);

  const text = typedText?.trim() ?? '';
  const isSearching = text.length >= MIN_QUERY_LENGTH;
  const hits = isSearching
    ? searchItems(index, {
        text,
        categories: ['AERODROME'],
        limit: MAX_SUGGESTION_COUNT,
      })
    : [];

  function selectHit(hit: SearchHit | undefined): void {
    if (hit?.item.kind === 'aerodrome') {
      setTypedText(null);
      Keyboard.dismiss();
      onChange(hit.item.aerodrome);
    }
  }

  return (
    <View>
      <SearchField
        label={label}
        isLabelHidden={isLabelHidden}
        placeholder={isLabelHidden ? label : t('picker.placeholder')}
        value={
          typedText ?? [value?.icao, value?.name].filter(Boolean).join(' ')
        }
        error={error}
        boxClassName="border-outline bg-surface"
        selectTextOnFocus
        onChangeText={newText => {
          setTypedText(newText);
          onClear?.();
        }}
        onSubmitEditing={() => selectHit(hits[0])}
      />
      {hits.map(hit => (
        <SearchResultRow
          key={hit.item.id}
          hit={hit}
          onPress={() => selectHit(hit)}
        />
      ))}
      {isSearching && hits.length === 0 && (
        <Text className="py-3 text-secondary">
          {hasData ? t('picker.noMatch', {text}) : t('picker.dataMissing')}
        </Text>
      )}
    </View>
  );
}
