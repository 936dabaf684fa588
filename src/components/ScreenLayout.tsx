import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColumnPadding} from '@/hooks/useColumnPadding';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {IconButton} from './IconButton';
import {Text} from './Text';

/** A longer title, such as a document's, is smaller and may take two lines. */
const MAX_LARGE_TITLE_LENGTH = 26;

interface ScreenLayoutProps {
  title: string;
  headerRight?: ReactNode;
  /** Fixed under the title, for example a TabBar. */
  subheader?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  /** For a map or a document. Other content is a centred column on a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The root of every screen with a header: back button, safe areas and keyboard avoidance. */
export function ScreenLayout({
  title,
  headerRight,
  subheader,
  footer,
  background = 'background',
  isFullWidth = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnPadding(isFullWidth);
  const backgroundClassName =
    background === 'surface' ? 'bg-surface' : 'bg-background';

  return (
    <View
      className={mergeClassNames(
        'flex-1',
        footer ? 'bg-surface' : backgroundClassName,
      )}
      style={{paddingBottom: insets.bottom}}>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        <View
          className="bg-surface"
          style={[columnStyle, {paddingTop: insets.top}]}>
          <View className="min-h-14 flex-row items-center pl-1 pr-2">
            <IconButton
              icon={ChevronLeft}
              iconSize={26}
              label={t('back')}
              onPress={navigation.goBack}
            />
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.1}
              className={mergeClassNames(
                'flex-1 font-bold',
                title.length > MAX_LARGE_TITLE_LENGTH ? 'text-base' : 'text-xl',
              )}>
              {title}
            </Text>
            {headerRight}
          </View>
          {subheader}
        </View>
        <View
          className={mergeClassNames('flex-1', backgroundClassName)}
          style={columnStyle}>
          {children}
        </View>
        {footer ? (
          <View className="border-t border-border" style={columnStyle}>
            <View className="px-4 py-3">{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
