import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import type {SearchCategory} from '@/domain/search/searchItem';

const CATEGORIES: SearchCategory[] = [
  'AERODROME',
  'POINT',
  'CTR',
  'TMA',
  'TSA',
  'TRA',
  'MATZ',
  'ATZ',
  'D',
  'R',
  'P',
];

interface CategoryChipsProps {
  value: SearchCategory | null;
  onChange: (category: SearchCategory | null) => void;
}

export function CategoryChips({
  value,
  onChange,
}: CategoryChipsProps): ReactElement {
  const {t} = useTranslation('search');
  return (
    <ChipRow>
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          label={
            category === 'AERODROME' || category === 'POINT'
              ? t(`categories.${category}`)
              : category
          }
          isSelected={category === value}
          onPress={() => onChange(category === value ? null : category)}
        />
      ))}
    </ChipRow>
  );
}
