import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from './Card';

export function Skeleton({cardCount = 3}: {cardCount?: number}): ReactElement {
  const {t} = useTranslation();

  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-3 p-4">
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="h-5 w-2/5 rounded-badge bg-neutral-tint" />
          <View className="h-3.5 rounded-badge bg-neutral-tint" />
          <View className="h-3.5 w-3/4 rounded-badge bg-neutral-tint" />
        </Card>
      ))}
    </View>
  );
}
