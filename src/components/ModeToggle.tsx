import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {FLOATING_SHADOW} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

const MODES = ['PLAN', 'FLY'] as const;

/** In Plan mode the toggle floats over the map; in Fly mode it is larger and lies on the dark data strip. */
const CLASS_NAMES = {
  PLAN: {
    track: 'bg-surface',
    segment: 'h-11 min-w-[54px]',
    thumb: 'bg-foreground',
    selectedText: 'text-surface',
    text: 'text-secondary',
  },
  FLY: {
    track: 'bg-[#FFFFFF1F]',
    segment: 'h-14 min-w-[68px]',
    thumb: 'bg-route',
    selectedText: 'text-on-route',
    text: 'text-on-panel-secondary',
  },
};

export function ModeToggle(): ReactElement {
  const {t} = useTranslation('map');
  const [{mode: currentMode}, updateSettings] = useAtom(settingsAtom);
  const classNames = CLASS_NAMES[currentMode];
  return (
    <View
      role="radiogroup"
      aria-label={t('mode.label')}
      className={mergeClassNames(
        'flex-row rounded-full px-1',
        classNames.track,
      )}
      style={currentMode === 'PLAN' ? FLOATING_SHADOW : undefined}>
      {MODES.map(mode => {
        const isSelected = mode === currentMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`mode.${mode}`)}
            className={mergeClassNames('py-1', classNames.segment)}
            onPress={() => updateSettings({mode})}>
            <View
              className={mergeClassNames(
                'flex-1 items-center justify-center rounded-full px-3',
                isSelected && classNames.thumb,
              )}>
              <Text
                maxFontSizeMultiplier={1.15}
                className={mergeClassNames(
                  'font-semibold',
                  isSelected ? classNames.selectedText : classNames.text,
                )}>
                {t(`mode.${mode}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
