import {useAtom} from 'jotai';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {mapLayersAtom} from '@/atoms/mapLayers';
import {Button} from '@/components/Button';
import {FuelSymbol} from '@/components/maps/symbols/FuelSymbol';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {SwitchRow} from '@/components/SwitchRow';
import {
  countActiveFilters,
  DEFAULT_LAYER_SETTINGS,
  type LayerSettings,
} from '@/domain/mapOverlays';
import {useThemeColors} from '@/theme';

import {CeilingSection} from './sections/CeilingSection';
import {PointLayerSection} from './sections/PointLayerSection';
import {ZoneTypeSections} from './sections/ZoneTypeSections';

export default function FiltersScreen(): ReactElement {
  const {t} = useTranslation('map');
  const colors = useThemeColors();
  const [settings, setSettings] = useAtom(mapLayersAtom);

  function updateSettings(changes: Partial<LayerSettings>): void {
    setSettings(previous => ({...previous, ...changes}));
  }

  return (
    <ScreenLayout
      title={t('filters.title')}
      headerRight={
        <Button
          variant="plain"
          size="small"
          label={t('filters.reset')}
          disabled={countActiveFilters(settings) === 0}
          onPress={() => setSettings(DEFAULT_LAYER_SETTINGS)}
        />
      }>
      <ScrollContent>
        <Notice tone="brand" message={t('filters.note')} />
        <CeilingSection
          ceilingFt={settings.ceilingFt}
          onChange={ceilingFt => updateSettings({ceilingFt})}
        />
        <RowGroup title={t('filters.overlays')}>
          <SwitchRow
            title={t('filters.weather')}
            subtitle={t('filters.weatherDescription')}
            leading={<CloudSun size={24} color={colors.mapAerodrome} />}
            value={settings.showsWeather}
            onChange={showsWeather => updateSettings({showsWeather})}
          />
          <SwitchRow
            title={t('filters.fuel')}
            subtitle={t('filters.fuelDescription')}
            leading={<FuelSymbol />}
            value={settings.showsFuel}
            onChange={showsFuel => updateSettings({showsFuel})}
          />
        </RowGroup>
        <ZoneTypeSections
          hiddenTypes={settings.hiddenZoneTypes}
          onChange={hiddenZoneTypes => updateSettings({hiddenZoneTypes})}
        />
        <PointLayerSection
          hiddenLayers={settings.hiddenPointLayers}
          onChange={hiddenPointLayers => updateSettings({hiddenPointLayers})}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
