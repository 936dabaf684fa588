import {useAtomValue} from 'jotai';
import Plane from 'lucide-react-native/icons/plane';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fleetAtom} from '@/atoms/aircraft';
import {AircraftTile} from '@/components/AircraftTile';
import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {DEFAULT_ALTITUDE_FT, DEFAULT_CRUISE_KT} from '@/domain/route/limits';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useAircraftDescription} from '@/hooks/useAircraftDescription';
import {useFormatters} from '@/hooks/useFormatters';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {OptionSheet} from '@/modals/OptionSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface AircraftSheetProps {
  onOverride: () => void;
  onClose: () => void;
}

export function AircraftSheet({
  onOverride,
  onClose,
}: AircraftSheetProps): ReactElement {
  const {t} = useTranslation(['planner', 'aircraft']);
  const navigation = useAppNavigation();
  const {formatSpeed, formatAltitude} = useFormatters();
  const describeAircraft = useAircraftDescription();
  const selectedId = useActiveRoute().aircraft?.id ?? null;
  const {applyEdit} = useRouteEditor();
  const listedAircraft = useAtomValue(fleetAtom).filter(
    ({id, isDeleted}) => !isDeleted || id === selectedId,
  );
  const hasAircraft = listedAircraft.some(({isDeleted}) => !isDeleted);

  const options = [
    ...listedAircraft.map(aircraft => ({
      value: aircraft.id,
      label: aircraft.isDeleted
        ? t('aircraftPicker.deleted', {registration: aircraft.registration})
        : aircraft.registration,
      description: describeAircraft(aircraft),
      leading: <AircraftTile silhouette={aircraft.silhouette} />,
    })),
    {
      value: null,
      label: t('aircraftPicker.none'),
      description: `${formatSpeed(DEFAULT_CRUISE_KT)} · ${formatAltitude(DEFAULT_ALTITUDE_FT)}`,
      leading: <IconTile icon={Plane} size={48} />,
    },
  ];

  return (
    <OptionSheet<string | null>
      isVisible
      title={t('aircraftPicker.title')}
      options={options}
      value={selectedId}
      onChange={aircraftId =>
        aircraftId !== selectedId &&
        applyEdit({type: 'setAircraft', aircraftId})
      }
      onClose={onClose}
      footer={
        <View className="gap-2">
          {/* The sheet stays open, so it shows a new aircraft on return. */}
          <Button
            size="small"
            variant="secondary"
            label={hasAircraft ? t('aircraftPicker.manage') : t('aircraft:add')}
            onPress={() =>
              navigation.navigate(hasAircraft ? 'Aircraft' : 'AircraftEditor')
            }
          />
          <Button
            size="small"
            variant="neutral"
            label={t('aircraftPicker.override')}
            onPress={onOverride}
          />
        </View>
      }
    />
  );
}
