import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {settingsAtom} from '@/atoms/settings';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {SwitchRow} from '@/components/SwitchRow';
import {Text} from '@/components/Text';
import {ALTITUDE_UNITS, DISTANCE_UNITS, SPEED_UNITS} from '@/domain/units';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {OptionRow} from './components/OptionRow';
import {UnitRow} from './components/UnitRow';
import {AccountSection} from './sections/AccountSection';

const LANGUAGES = ['system', 'en', 'pl'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export default function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'reports']);
  const navigation = useAppNavigation();
  const {appVersion} = usePlatformServices();
  const [settings, updateSettings] = useAtom(settingsAtom);

  return (
    <ScreenLayout title={t('title')}>
      <ScrollContent>
        <AccountSection />
        <RowGroup title={t('sections.units')}>
          <UnitRow
            title={t('distance')}
            units={DISTANCE_UNITS}
            value={settings.distanceUnit}
            onChange={distanceUnit => updateSettings({distanceUnit})}
          />
          <UnitRow
            title={t('speed')}
            units={SPEED_UNITS}
            value={settings.speedUnit}
            onChange={speedUnit => updateSettings({speedUnit})}
          />
          <UnitRow
            title={t('altitude')}
            units={ALTITUDE_UNITS}
            value={settings.altitudeUnit}
            onChange={altitudeUnit => updateSettings({altitudeUnit})}
          />
        </RowGroup>
        <RowGroup title={t('sections.display')}>
          <OptionRow
            title={t('language')}
            values={LANGUAGES}
            getLabel={language => t(`languages.${language}`)}
            value={settings.language}
            onChange={language => updateSettings({language})}
          />
          <OptionRow
            title={t('theme')}
            values={THEMES}
            getLabel={theme => t(`themes.${theme}`)}
            value={settings.theme}
            onChange={theme => updateSettings({theme})}
          />
          <ListRow
            title={t('legend.title')}
            onPress={() => navigation.navigate('Legend')}
          />
        </RowGroup>
        <RowGroup title={t('sections.data')}>
          <ListRow
            title={t('dataSources.title')}
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow
            title={t('storage.title')}
            onPress={() => navigation.navigate('OfflineStorage')}
          />
          <SwitchRow
            title={t('diagnostics')}
            subtitle={t('diagnosticsHint')}
            value={settings.diagnosticsOptIn}
            onChange={diagnosticsOptIn => updateSettings({diagnosticsOptIn})}
          />
        </RowGroup>
        <RowGroup title={t('sections.about')}>
          <ListRow
            title={t('reports:feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            title={t('disclaimer')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
        </RowGroup>
        <Text className="py-2 text-center text-sm text-secondary">
          {t('version', {version: appVersion})}
        </Text>
      </ScrollContent>
    </ScreenLayout>
  );
}
