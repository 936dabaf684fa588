import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Resource} from '@/api/useResource';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {DataFooter} from '@/components/DataFooter';
import {NotCheckedMessage} from '@/components/NotCheckedMessage';
import {ResourceView} from '@/components/ResourceView';
import {ScrollContent} from '@/components/ScrollContent';
import type {GametsResponse} from '@/generated';

import {GametCard} from '../components/GametCard';

export function GametSection({
  resource,
}: {
  resource: Resource<GametsResponse>;
}): ReactElement {
  const {t} = useTranslation('weather');
  const [selectedArea, setSelectedArea] = useState<string | null>(null);

  return (
    <ResourceView resource={resource} notCheckedTitle={t('gamet.notChecked')}>
      {({gamets}) =>
        gamets.length === 0 ? (
          <NotCheckedMessage
            title={t('gamet.notChecked')}
            message={t('gamet.emptyMessage')}
            onRetry={resource.refetch}
          />
        ) : (
          <>
            <View className="pt-2">
              <ChipRow>
                <Chip
                  label={t('gamet.allAreas')}
                  isSelected={selectedArea === null}
                  onPress={() => setSelectedArea(null)}
                />
                {Array.from(new Set(gamets.map(gamet => gamet.area))).map(
                  area => (
                    <Chip
                      key={area}
                      label={area}
                      isSelected={area === selectedArea}
                      onPress={() => setSelectedArea(area)}
                    />
                  ),
                )}
              </ChipRow>
            </View>
            <ScrollContent>
              {gamets
                .filter(
                  gamet => selectedArea === null || gamet.area === selectedArea,
                )
                .map(gamet => (
                  <GametCard key={gamet.area + gamet.raw} gamet={gamet} />
                ))}
              <DataFooter />
            </ScrollContent>
          </>
        )
      }
    </ResourceView>
  );
}
