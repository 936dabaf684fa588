import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AerodromeSymbol} from '@/components/maps/symbols/AerodromeSymbol';
import {NavPointSymbol} from '@/components/maps/symbols/NavPointSymbol';
import {RowGroup} from '@/components/RowGroup';
import {SwitchRow} from '@/components/SwitchRow';
import {
  POINT_LAYERS,
  setLayerVisibility,
  type PointLayer,
} from '@/domain/mapOverlays';

interface Props {
  hiddenLayers: PointLayer[];
  onChange: (hiddenLayers: PointLayer[]) => void;
}

export function PointLayerSection({
  hiddenLayers,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('map');
  return (
    <RowGroup title={t('filters.points')}>
      {POINT_LAYERS.map(layer => (
        <SwitchRow
          key={layer}
          title={t(`pointLayers.${layer}`)}
          leading={
            layer === 'AERODROME' ? (
              <AerodromeSymbol kind="CIVIL" runwayHeadingDeg={60} isPaved />
            ) : (
              <NavPointSymbol
                kind={layer}
                isCompulsory={layer === 'VFR'}
                navaidType="VOR-DME"
              />
            )
          }
          value={!hiddenLayers.includes(layer)}
          onChange={isVisible =>
            onChange(setLayerVisibility(hiddenLayers, layer, isVisible))
          }
        />
      ))}
    </RowGroup>
  );
}
