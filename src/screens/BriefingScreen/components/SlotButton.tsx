import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {BadgeContent} from '@/components/airspace/tones';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useToneColors} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

export const SLOT_WIDTH = 58;

interface SlotButtonProps {
  day: string;
  /** The day is written above its first slot alone. */
  showsDay: boolean;
  time: string;
  symbol: string;
  result: BadgeContent;
  isSelected: boolean;
  onPress: () => void;
}

export function SlotButton({
  day,
  showsDay,
  time,
  symbol,
  result,
  isSelected,
  onPress,
}: SlotButtonProps): ReactElement {
  const {content, tint} = useToneColors(result.tone);

  return (
    <View className="gap-1 pr-1" style={{width: SLOT_WIDTH}}>
      <Text
        aria-hidden
        maxFontSizeMultiplier={1.2}
        className="h-5 w-28 font-semibold text-xs text-secondary">
        {showsDay ? day : ''}
      </Text>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${day} ${time}, ${result.label}`}
        className={mergeClassNames(
          'min-h-14 items-center justify-center rounded-control border-2',
          isSelected ? 'border-foreground' : 'border-transparent',
        )}
        style={{backgroundColor: tint}}
        onPress={() => onPress()}>
        <Text
          isTabular
          maxFontSizeMultiplier={1.2}
          className="font-medium text-sm">
          {time}
        </Text>
        <Text
          maxFontSizeMultiplier={1.2}
          className="font-bold text-lg"
          style={{color: content}}>
          {symbol}
        </Text>
      </Touchable>
    </View>
  );
}
