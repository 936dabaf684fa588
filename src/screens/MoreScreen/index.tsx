import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plane from 'lucide-react-native/icons/plane';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const DESTINATIONS = [
  {
    screenName: 'Aip',
    icon: BookOpen,
    titleKey: 'more.aip',
    hintKey: 'more.aipHint',
  },
  {
    screenName: 'Aircraft',
    icon: Plane,
    titleKey: 'more.aircraft',
    hintKey: 'more.aircraftHint',
  },
  {
    screenName: 'SavedRoutes',
    icon: Bookmark,
    titleKey: 'more.savedRoutes',
    hintKey: 'more.savedRoutesHint',
  },
  {
    screenName: 'Settings',
    icon: Settings,
    titleKey: 'title',
    hintKey: 'more.settingsHint',
  },
] as const;

export default function MoreScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();

  return (
    <ScreenLayout title={t('more.title')}>
      <ScrollContent>
        <RowGroup>
          {DESTINATIONS.map(({screenName, icon, titleKey, hintKey}) => (
            <ListRow
              key={screenName}
              title={t(titleKey)}
              subtitle={t(hintKey)}
              leading={<IconTile icon={icon} tone="brand" />}
              onPress={() => navigation.navigate(screenName)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
