import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import {ModeToggle} from '@/components/ModeToggle';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {DataStatus} from '../components/DataStatus';
import {PlanFlightButton} from '../components/PlanFlightButton';
import {PlanSelector} from '../components/PlanSelector';
import {TakeOffChip} from '../components/TakeOffChip';

/** Of the two rows of controls, below the status bar. */
export const TOP_BAR_HEIGHT = 104;

export function TopBar(): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 top-0"
      style={{paddingTop: insets.top + 10}}>
      <View pointerEvents="box-none" className="flex-row justify-between gap-2">
        <View pointerEvents="box-none" className="flex-1 flex-row gap-2">
          <IconButton
            isFloating
            icon={Search}
            iconSize={20}
            label={t('search')}
            onPress={() => navigation.navigate('Search')}
          />
          <PlanFlightButton />
        </View>
        <ModeToggle />
      </View>
      <View
        pointerEvents="box-none"
        className="mt-1 flex-row flex-wrap gap-x-2">
        <PlanSelector />
        <TakeOffChip />
      </View>
      <DataStatus />
    </View>
  );
}
