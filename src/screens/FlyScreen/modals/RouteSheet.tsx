import {useAtomValue, useSetAtom} from 'jotai';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  cancelDirectAtom,
  nextPointIndexAtom,
  stepNextPointAtom,
} from '@/atoms/flightTracking';
import {activeRouteAtom, directPathAtom} from '@/atoms/route';
import {Button} from '@/components/Button';
import {BottomSheet} from '@/modals/BottomSheet';

import {DirectRow} from '../components/DirectRow';
import {type FlySheetProps, NON_MODAL_SHEET_PROPS} from '../flySheet';

export function RouteSheet({aircraft, onClose}: FlySheetProps): ReactElement {
  const {t} = useTranslation('fly');
  const {points} = useAtomValue(activeRouteAtom);
  const nextIndex = useAtomValue(nextPointIndexAtom);
  const isDirect = useAtomValue(directPathAtom) !== null;
  const stepNextPoint = useSetAtom(stepNextPointAtom);
  const cancelDirect = useSetAtom(cancelDirectAtom);
  return (
    <BottomSheet
      {...NON_MODAL_SHEET_PROPS}
      title={t('route.title')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2 pt-2">
          <Button
            className="min-h-14 flex-1"
            size="small"
            variant="neutral"
            icon={SkipBack}
            label={t('route.previous')}
            disabled={nextIndex <= 1}
            onPress={() => stepNextPoint(-1)}
          />
          <Button
            className="min-h-14 flex-1"
            size="small"
            variant="neutral"
            icon={SkipForward}
            label={t('route.next')}
            disabled={nextIndex >= points.length - 1}
            onPress={() => stepNextPoint(1)}
          />
        </View>
      }>
      {isDirect && (
        <Button
          className="mb-2.5 min-h-14"
          variant="secondary"
          label={t('route.cancelDirect')}
          onPress={() => {
            cancelDirect();
            onClose();
          }}
        />
      )}
      <View role="list">
        {points.map(
          (point, index) =>
            (index > 0 || !isDirect) && (
              <DirectRow
                key={index}
                point={point}
                position={aircraft?.position ?? null}
                isNext={index === nextIndex}
                onDirect={onClose}
              />
            ),
        )}
      </View>
    </BottomSheet>
  );
}
