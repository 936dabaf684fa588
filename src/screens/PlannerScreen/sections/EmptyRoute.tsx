import Bookmark from 'lucide-react-native/icons/bookmark';
import FileUp from 'lucide-react-native/icons/file-up';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function EmptyRoute(): ReactElement {
  const {t} = useTranslation('planner');
  const navigation = useAppNavigation();
  return (
    <View className="py-4">
      <StateMessage
        icon={Route}
        title={t('empty.title')}
        message={t('empty.message')}
      />
      <View className="-mt-4 flex-row flex-wrap justify-center gap-2 px-4">
        <Button
          size="small"
          variant="secondary"
          icon={Bookmark}
          label={t('menu.savedRoutes')}
          onPress={() => navigation.navigate('SavedRoutes')}
        />
        <Button
          size="small"
          variant="secondary"
          icon={FileUp}
          label={t('menu.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </View>
  );
}
