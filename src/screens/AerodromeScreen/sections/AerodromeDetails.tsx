import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {match} from 'ts-pattern';

import {AerodromeFuelPanel} from '@/components/fuel/AerodromeFuelPanel';
import {AerodromeNotamPanel} from '@/components/notam/AerodromeNotamPanel';
import {TabBar} from '@/components/TabBar';
import {AerodromeWeatherPanel} from '@/components/weather/AerodromeWeatherPanel';
import type {Aerodrome} from '@/generated';
import {useColumnPadding} from '@/hooks/useColumnPadding';

import {DatasetPanel} from '../components/DatasetPanel';
import {AerodromeHeader} from './AerodromeHeader';
import {ChartList} from './ChartList';
import {FrequencyList} from './FrequencyList';
import {InfoSection} from './InfoSection';
import {PhoneList} from './PhoneList';

const TABS = [
  'info',
  'frequencies',
  'phones',
  'charts',
  'weather',
  'notam',
  'fuel',
] as const;

export function AerodromeDetails({
  aerodrome,
  onReportError,
}: {
  aerodrome: Aerodrome;
  onReportError: () => void;
}): ReactElement {
  const {t} = useTranslation('aerodrome');
  const [tab, setTab] = useState<(typeof TABS)[number]>('info');
  const columnPadding = useColumnPadding();

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      contentContainerClassName="grow"
      // Spans the window, so that the header's background continues the title bar's.
      style={{
        marginLeft: -columnPadding.paddingLeft,
        marginRight: -columnPadding.paddingRight,
      }}>
      <View className="bg-surface" style={columnPadding}>
        <AerodromeHeader aerodrome={aerodrome} />
      </View>
      <View>
        <View className="bg-surface" style={columnPadding}>
          <TabBar
            tabs={TABS.map(value => ({value, label: t(`tab.${value}`)}))}
            value={tab}
            onChange={setTab}
          />
        </View>
      </View>
      <View className="grow" style={columnPadding}>
        {match(tab)
          .with('weather', () => (
            <AerodromeWeatherPanel aerodrome={aerodrome} />
          ))
          .with('notam', () => <AerodromeNotamPanel aerodrome={aerodrome} />)
          .with('fuel', () => <AerodromeFuelPanel aerodromeId={aerodrome.id} />)
          .otherwise(() => (
            <DatasetPanel onReportError={onReportError}>
              {tab === 'info' && <InfoSection aerodrome={aerodrome} />}
              {tab === 'frequencies' && (
                <FrequencyList frequencies={aerodrome.frequencies} />
              )}
              {tab === 'phones' && <PhoneList phones={aerodrome.phones} />}
              {tab === 'charts' && <ChartList aerodrome={aerodrome} />}
            </DatasetPanel>
          ))}
      </View>
    </ScrollView>
  );
}
