import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ZoneSwatch} from '@/components/maps/symbols/ZoneSwatch';
import {RowGroup} from '@/components/RowGroup';
import {SwitchRow} from '@/components/SwitchRow';
import {
  setLayerVisibility,
  ZONE_TYPE_GROUPS,
  type ZoneTypeGroup,
} from '@/domain/mapOverlays';
import type {ZoneType} from '@/generated';

const GROUPS = Object.keys(ZONE_TYPE_GROUPS) as ZoneTypeGroup[];

interface Props {
  hiddenTypes: ZoneType[];
  onChange: (hiddenTypes: ZoneType[]) => void;
}

export function ZoneTypeSections({hiddenTypes, onChange}: Props): ReactElement {
  const {t} = useTranslation(['map', 'search']);
  return (
    <>
      {GROUPS.map(group => (
        <RowGroup key={group} title={t(`filters.groups.${group}`)}>
          {ZONE_TYPE_GROUPS[group].map(type => (
            <SwitchRow
              key={type}
              title={type === 'OTHER' ? t('search:otherZone') : type}
              subtitle={t(`zoneTypes.${type}`)}
              leading={
                <ZoneSwatch
                  type={type}
                  appearance={
                    type === 'FIS' || type === 'FIR' ? 'INFORMATION' : 'ACTIVE'
                  }
                />
              }
              value={!hiddenTypes.includes(type)}
              onChange={isVisible =>
                onChange(setLayerVisibility(hiddenTypes, type, isVisible))
              }
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
