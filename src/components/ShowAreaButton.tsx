import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Geometry} from '@/generated';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import {Button} from './Button';

export function ShowAreaButton({
  geometry,
  label,
}: {
  geometry: Geometry;
  label: string;
}): ReactElement {
  const {t} = useTranslation('weather');
  const showOnMap = useShowOnMap();
  return (
    <Button
      icon={MapIcon}
      size="small"
      variant="plain"
      className="-mb-2.5 -ml-3 -mt-1.5 self-start"
      label={t('showOnMap')}
      onPress={() => showOnMap({kind: 'geometry', geometry, label})}
    />
  );
}
