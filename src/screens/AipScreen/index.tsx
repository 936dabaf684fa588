import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAip} from '@/api/useAip';
import {AsOfLabel} from '@/components/AsOfLabel';
import {ResourceView} from '@/components/ResourceView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {TabBar} from '@/components/TabBar';
import type {AipVolumeKind} from '@/generated';

import {VolumeTree} from './sections/VolumeTree';

const VOLUME_TABS = (['VFR', 'IFR', 'MIL'] as const).map(kind => ({
  value: kind,
  label: kind,
}));

export default function AipScreen(): ReactElement {
  const {t} = useTranslation('aip');
  const resource = useAip();
  const [volumeKind, setVolumeKind] = useState<AipVolumeKind>('VFR');
  const volume = resource.data?.volumes.find(({kind}) => kind === volumeKind);

  return (
    <ScreenLayout
      title={t('title')}
      background="surface"
      headerRight={<AsOfLabel asOfMs={resource.asOfMs} />}
      subheader={
        <TabBar
          tabs={VOLUME_TABS}
          value={volumeKind}
          onChange={setVolumeKind}
        />
      }>
      <ResourceView
        resource={volume === undefined ? {...resource, asOfMs: null} : resource}
        notCheckedTitle={t('notChecked')}>
        {() => volume && <VolumeTree volume={volume} />}
      </ResourceView>
    </ScreenLayout>
  );
}
