import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';

import {LEGEND_SECTIONS} from './legendSections';

export default function LegendScreen(): ReactElement {
  const {t} = useTranslation('settings');

  return (
    <ScreenLayout title={t('legend.title')}>
      <ScrollContent>
        {LEGEND_SECTIONS.map(section => (
          <RowGroup
            key={section.key}
            title={t(`legend.sections.${section.key}`)}>
            {section.entries.map(({key, symbol}) => (
              <ListRow
                key={key}
                title={t(`legend.entries.${key}.name`)}
                subtitle={t(`legend.entries.${key}.meaning`)}
                leading={
                  <View
                    aria-hidden
                    className="w-9 items-center"
                    style={{transform: [{scale: 1.3}]}}>
                    {symbol}
                  </View>
                }
              />
            ))}
          </RowGroup>
        ))}
        <DataFooter />
      </ScrollContent>
    </ScreenLayout>
  );
}
