import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/IconButton';
import {Touchable} from '@/components/Touchable';
import {isFarFromPoland} from '@/domain/coordinates/coverage';
import type {Leg} from '@/domain/route/legs';
import type {RoutePoint} from '@/domain/route/route';
import {useRouteEditor} from '@/hooks/useRouteEditor';

import type {OpenSheet} from '../plannerSheet';
import {DragHandle} from './DragHandle';
import {LegRow} from './LegRow';
import {PointTitle} from './PointTitle';
import {RouteRail} from './RouteRail';

interface PointRowProps {
  point: RoutePoint;
  index: number;
  /** The leg that starts here; undefined for the last point. */
  leg: Leg | undefined;
  onPress: () => void;
  openSheet: OpenSheet;
}

export function PointRow({
  point,
  index,
  leg,
  onPress,
  openSheet,
}: PointRowProps): ReactElement {
  const {t} = useTranslation('planner');
  const {applyEdit} = useRouteEditor();
  const {label} = point;

  function movePoint(indexOffset: number): void {
    if (indexOffset < 0 ? index > 0 : leg !== undefined) {
      applyEdit({
        type: 'movePoint',
        fromIndex: index,
        toIndex: index + indexOffset,
      });
    }
  }

  return (
    <View
      role="listitem"
      aria-label={label}
      className="flex-row gap-3 bg-surface pl-4 pr-2">
      <RouteRail
        hasIncomingLeg={index > 0}
        hasOutgoingLeg={leg !== undefined}
      />
      <View className="flex-1">
        <View className="flex-row items-start">
          <Touchable
            className="min-h-11 flex-1 justify-center"
            onPress={() => onPress()}>
            <PointTitle point={point} />
          </Touchable>
          <IconButton
            icon={Copy}
            iconSize={20}
            color="secondary"
            label={t('point.copy', {label})}
            onPress={() => openSheet({name: 'copy', pointIndex: index})}
          />
          <IconButton
            icon={Trash}
            iconSize={20}
            color="secondary"
            label={t('point.delete', {label})}
            onPress={() => applyEdit({type: 'deletePoint', index})}
          />
          <DragHandle pointLabel={label} onMove={movePoint} />
        </View>
        {isFarFromPoland(point) && (
          <View className="flex-row pb-1">
            <Badge tone="caution" label={t('farFromPoland')} />
          </View>
        )}
        {leg && (
          <LegRow
            leg={leg}
            onAltitudePress={() =>
              openSheet({name: 'altitude', legIndex: index})
            }
          />
        )}
      </View>
    </View>
  );
}
