import {useAtom, useSetAtom} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {recordCrashAtom} from '@/atoms/crashReports';
import {settingsAtom} from '@/atoms/settings';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {Button} from './Button';
import {ScrollContent} from './ScrollContent';
import {StateMessage} from './StateMessage';

export function RecoveryView({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation('settings');
  const insets = useSafeAreaInsets();
  const {appVersion} = usePlatformServices();
  const recordCrash = useSetAtom(recordCrashAtom);
  const [{mode}, updateSettings] = useAtom(settingsAtom);

  useEffect(
    () => recordCrash(error, appVersion),
    [recordCrash, error, appVersion],
  );

  // The mode is persisted, so an error on the Fly screen would otherwise return after every restart.
  function leaveFlyMode(): void {
    updateSettings({mode: 'PLAN'});
    onRetry();
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <ScrollContent>
        <StateMessage
          icon={TriangleAlert}
          tone="caution"
          title={t('recovery.title')}
          message={t('recovery.message')}
        />
        <Button
          className="min-h-14"
          label={t('recovery.action')}
          onPress={onRetry}
        />
        {mode === 'FLY' && (
          <Button
            className="min-h-14"
            variant="neutral"
            label={t('recovery.leaveFlyMode')}
            onPress={leaveFlyMode}
          />
        )}
      </ScrollContent>
    </View>
  );
}
