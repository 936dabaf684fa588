import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {RowGroup} from '@/components/RowGroup';
import {TextField} from '@/components/TextField';
import {MAX_CEILING_FT, parseCeiling} from '@/domain/mapOverlays';
import {formatInputValue} from '@/domain/units';
import {useFormatters} from '@/hooks/useFormatters';

const PRESET_CEILINGS_FT = [null, 3000, 5500, 9500];

interface Props {
  ceilingFt: number | null;
  onChange: (ceilingFt: number | null) => void;
}

export function CeilingSection({ceilingFt, onChange}: Props): ReactElement {
  const {t} = useTranslation('map');
  const {altitudeUnit, formatAltitude, formatAltitudeValue} = useFormatters();
  const [draft, setDraft] = useState<{
    text: string;
    ceilingFt: number | null;
  } | null>(null);
  // A preset or a reset changes the ceiling, which replaces the typed text.
  const text =
    draft?.ceilingFt === ceilingFt
      ? draft.text
      : formatInputValue(ceilingFt, altitudeUnit);

  function handleChangeText(nextText: string): void {
    const next = parseCeiling(nextText, altitudeUnit) ?? {ceilingFt};
    setDraft({text: nextText, ...next});
    onChange(next.ceilingFt);
  }

  return (
    <RowGroup title={t('filters.ceiling')}>
      <View className="gap-1 pb-2 pt-3">
        <TextField
          label={t('filters.ceilingField')}
          placeholder={t('filters.ceilingPlaceholder')}
          suffix={altitudeUnit}
          keyboardType="number-pad"
          value={text}
          error={
            parseCeiling(text, altitudeUnit)
              ? undefined
              : t('filters.ceilingInvalid', {
                  maximum: formatAltitude(MAX_CEILING_FT),
                })
          }
          onChangeText={handleChangeText}
        />
        <View className="flex-row flex-wrap gap-x-1.5">
          {PRESET_CEILINGS_FT.map(presetFt => (
            <Chip
              key={String(presetFt)}
              label={
                presetFt === null
                  ? t('filters.allLevels')
                  : formatAltitudeValue(presetFt)
              }
              isSelected={presetFt === ceilingFt}
              onPress={() => {
                setDraft(null);
                onChange(presetFt);
              }}
            />
          ))}
        </View>
      </View>
    </RowGroup>
  );
}
