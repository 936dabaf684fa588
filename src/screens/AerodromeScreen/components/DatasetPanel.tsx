import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAerodromes} from '@/api/useAerodromes';
import {Button} from '@/components/Button';
import {CachedDataNotice} from '@/components/CachedDataNotice';
import {DataFooter} from '@/components/DataFooter';

/** The frame of the tabs that show the aerodrome's own record. */
export function DatasetPanel({
  onReportError,
  children,
}: {
  onReportError: () => void;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation('aerodrome');

  return (
    <View className="gap-3 p-4">
      <CachedDataNotice resource={useAerodromes()} />
      {children}
      <Button
        variant="plain"
        size="small"
        icon={Flag}
        label={t('reportError')}
        onPress={onReportError}
      />
      <DataFooter className="pt-0" />
    </View>
  );
}
