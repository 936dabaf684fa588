import {useAtomValue} from 'jotai';
import Download from 'lucide-react-native/icons/download';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {
  activeRouteKeyAtom,
  offlineProgressAtom,
  offlineSaveAtom,
} from '@/atoms/briefing';
import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import type {Aerodrome} from '@/generated';
import {useNow} from '@/hooks/useNow';
import {BottomSheet} from '@/modals/BottomSheet';

import {useBriefingLocale} from '../hooks/useBriefingLocale';
import {useOfflineSave} from '../hooks/useOfflineSave';

export function OfflineFooter({
  aerodromes,
}: {
  aerodromes: Aerodrome[];
}): ReactElement {
  const {t, formatters} = useBriefingLocale();
  const nowMs = useNow();
  const saveForOffline = useOfflineSave(aerodromes);
  const progress = useAtomValue(offlineProgressAtom);
  const lastSave = useAtomValue(offlineSaveAtom);
  const routeKey = useAtomValue(activeRouteKeyAtom);
  const [showsFailures, setShowsFailures] = useState(false);

  const save =
    progress === null && lastSave?.routeKey === routeKey ? lastSave : null;
  const failures = save
    ? [
        ...save.failedDatasets.map(name => t(`source.${name}`)),
        ...save.failedCharts,
      ]
    : [];

  return (
    <View className="gap-2">
      {progress !== null && (
        <ProgressBar
          fraction={progress.doneCount / progress.totalCount}
          label={t('save.action')}
        />
      )}
      {failures.length > 0 && (
        <Notice
          message={t('save.failed', {count: failures.length})}
          action={{
            label: t('save.showFailures'),
            onPress: () => setShowsFailures(true),
          }}
        />
      )}
      {save && failures.length === 0 && (
        <Text role="status" className="text-center text-sm text-secondary">
          {t('save.saved', {
            time: formatters.formatUtcDateTime(save.savedMs, nowMs),
          })}
        </Text>
      )}
      <Button
        icon={Download}
        label={progress ? t('save.progress', progress) : t('save.action')}
        isLoading={progress !== null}
        onPress={saveForOffline}
      />
      <BottomSheet
        isVisible={showsFailures}
        title={t('save.failuresTitle')}
        subtitle={t('save.failuresNote')}
        onClose={() => setShowsFailures(false)}>
        {failures.map((failure, index) => (
          <ListRow
            key={index}
            className="border-t border-border"
            title={failure}
          />
        ))}
      </BottomSheet>
    </View>
  );
}
