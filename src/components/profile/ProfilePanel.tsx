import {useAtom} from 'jotai';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {profileSizeAtom} from '@/atoms/profileSize';
import {useValueWhileFocused} from '@/hooks/useValueWhileFocused';
import {AltitudeSheet} from '@/modals/AltitudeSheet';

import {IconButton} from '../IconButton';
import type {ProfileAircraft} from './layers/AircraftMarker';
import {ProfileBody} from './ProfileBody';
import {ProfileHeader} from './ProfileHeader';
import {useProfileAnalysis} from './useProfileAnalysis';

/** The map continues under the panel's rounded corners. */
export const PROFILE_OVERLAP = 20;
/** In a lower landscape window, a panel under the map would leave no map. */
export const MIN_HEIGHT_FOR_BOTTOM_PROFILE = 520;

interface ProfilePanelProps {
  aircraft?: ProfileAircraft;
  /** For Fly mode: a lower plot, and no change of altitudes. */
  isLocked?: boolean;
  /** For a panel beside the map, which has the whole height of the window. */
  minPlotHeight?: number;
}

/** The side view of the active route. It sets its own height, and renders nothing without a leg. */
export function ProfilePanel({
  aircraft,
  isLocked = false,
  minPlotHeight = 0,
}: ProfilePanelProps): ReactElement | null {
  const {t} = useTranslation('profile');
  const analysis = useValueWhileFocused(
    useProfileAnalysis(aircraft?.distanceNm),
  );
  const [size, setSize] = useAtom(profileSizeAtom);
  const [isAltitudeSheetVisible, setIsAltitudeSheetVisible] = useState(false);
  const isExpanded = size === 'EXPANDED';

  if (analysis === null) {
    return null;
  }
  return (
    <View
      role="region"
      aria-label={t('title')}
      className="rounded-t-sheet bg-surface">
      <ProfileHeader analysis={analysis} size={size} onSizeChange={setSize}>
        {size !== 'COLLAPSED' && (
          <>
            {!isLocked && (
              <IconButton
                icon={ArrowUpDown}
                iconSize={19}
                label={t('setAllAltitudes')}
                onPress={() => setIsAltitudeSheetVisible(true)}
              />
            )}
            <IconButton
              icon={isExpanded ? Minimize2 : Maximize2}
              iconSize={18}
              label={t(isExpanded ? 'shrink' : 'expand')}
              onPress={() => setSize(isExpanded ? 'NORMAL' : 'EXPANDED')}
            />
          </>
        )}
      </ProfileHeader>
      {size !== 'COLLAPSED' && (
        <ProfileBody
          analysis={analysis}
          isExpanded={isExpanded}
          aircraft={aircraft}
          isLocked={isLocked}
          minPlotHeight={minPlotHeight}
        />
      )}
      <AltitudeSheet
        isVisible={isAltitudeSheetVisible}
        legIndex={null}
        onClose={() => setIsAltitudeSheetVisible(false)}
      />
    </View>
  );
}
