import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFuelPoints} from '@/api/useFuelPoints';
import {settingsAtom} from '@/atoms/settings';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {createAerodromePoint} from '@/domain/route/routePoint';
import type {Aerodrome} from '@/generated';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {showToast} from '@/utils/showToast';

export function AerodromeHeader({
  aerodrome,
}: {
  aerodrome: Aerodrome;
}): ReactElement {
  const {t} = useTranslation(['aerodrome', 'search', 'fuel']);
  const {applyEdit} = useRouteEditor();
  const showOnMap = useShowOnMap();
  const isPlanning = useAtomValue(settingsAtom).mode === 'PLAN';
  const point = createAerodromePoint(aerodrome);
  const fuelPoints = useFuelPoints().data?.fuelPoints ?? [];
  const fuels = new Set(
    fuelPoints
      .filter(
        ({aerodromeId, status}) =>
          aerodromeId === aerodrome.id && status === 'APPROVED',
      )
      .flatMap(fuelPoint => fuelPoint.fuels),
  );

  function addToRoute(): void {
    if (applyEdit({type: 'appendPoints', points: [point]})) {
      showToast(t('addedToRoute', {label: point.label}));
    }
  }

  return (
    <View className="gap-2 bg-surface px-4 pb-2">
      {point.name !== null && (
        <Text className="font-bold text-2xl">{point.name}</Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          tone={aerodrome.kind === 'CLOSED' ? 'danger' : 'brand'}
          label={t(`search:aerodromeKind.${aerodrome.kind}`)}
        />
        {[...fuels].map(fuel => (
          <Badge key={fuel} tone="success" label={t(`fuel:types.${fuel}`)} />
        ))}
      </View>
      {isPlanning && (
        <View className="mt-1 flex-row gap-2">
          <Button
            className="flex-1"
            size="small"
            icon={Plus}
            label={t('addToRoute')}
            onPress={addToRoute}
          />
          <Button
            className="flex-1"
            size="small"
            variant="secondary"
            icon={MapIcon}
            label={t('showOnMap')}
            onPress={() =>
              showOnMap({kind: 'point', position: point, label: point.label})
            }
          />
        </View>
      )}
    </View>
  );
}
