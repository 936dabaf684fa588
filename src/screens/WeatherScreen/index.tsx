import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGamets} from '@/api/useGamets';
import {useSigmets} from '@/api/useSigmets';
import {useSigwx} from '@/api/useSigwx';
import {useSigwxImage} from '@/api/useSigwxImage';
import {AsOfLabel} from '@/components/AsOfLabel';
import {ScreenLayout} from '@/components/ScreenLayout';
import {TabBar} from '@/components/TabBar';
import {useStations} from '@/hooks/useStations';
import type {ScreenProps} from '@/navigation/screenParams';

import {ChartSection} from './sections/ChartSection';
import {GametSection} from './sections/GametSection';
import {SigmetSection} from './sections/SigmetSection';
import {StationsSection} from './sections/StationsSection';

const TABS = ['stations', 'sigmet', 'gamet', 'chart'] as const;

export default function WeatherScreen({
  route,
}: ScreenProps<'Weather'>): ReactElement {
  const {t} = useTranslation('weather');
  const [tab, setTab] = useState(route.params?.tab ?? 'stations');
  // Every tab loads with the screen, so one visit makes all of them available offline.
  const resources = {
    stations: useStations(),
    sigmet: useSigmets(),
    gamet: useGamets(),
    chart: useSigwx(),
  };
  const chartImage = useSigwxImage(resources.chart.data?.chart);

  return (
    <ScreenLayout
      title={t('title')}
      headerRight={<AsOfLabel asOfMs={resources[tab].asOfMs} />}
      subheader={
        <TabBar
          tabs={TABS.map(value => ({value, label: t(`tab.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
      }>
      {tab === 'stations' && <StationsSection resource={resources.stations} />}
      {tab === 'sigmet' && <SigmetSection resource={resources.sigmet} />}
      {tab === 'gamet' && <GametSection resource={resources.gamet} />}
      {tab === 'chart' && (
        <ChartSection resource={resources.chart} image={chartImage} />
      )}
    </ScreenLayout>
  );
}
