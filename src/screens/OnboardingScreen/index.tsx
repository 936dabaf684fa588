import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppIcon from '@/assets/appIcon.svg';
import {Button} from '@/components/Button';
import {Disclaimer} from '@/components/Disclaimer';
import {Statement} from '@/components/Statement';
import {Text} from '@/components/Text';

import {ChartIllustration} from './components/ChartIllustration';
import {useOnboarding} from './hooks/useOnboarding';

export default function OnboardingScreen(): ReactElement {
  const {t} = useTranslation('map');
  const insets = useSafeAreaInsets();
  const onboarding = useOnboarding();
  const isDisclaimerStep = onboarding.step === 'DISCLAIMER';

  return (
    <View className="flex-1 bg-surface" style={{paddingBottom: insets.bottom}}>
      <ScrollView
        key={onboarding.step}
        bounces={false}
        contentContainerClassName="grow">
        <View
          className="grow overflow-hidden"
          style={{minHeight: insets.top + 96}}>
          <ChartIllustration showsPosition={!isDisclaimerStep} />
        </View>
        <View className="-mt-5 items-center rounded-t-sheet bg-surface">
          <View className="w-full max-w-[520px] gap-5 px-5 pb-3 pt-6">
            <View className="flex-row items-center gap-3">
              {isDisclaimerStep && (
                <View className="overflow-hidden rounded-card">
                  <AppIcon width={56} height={56} />
                </View>
              )}
              <View className="flex-1">
                <Text role="heading" className="font-bold text-3xl">
                  {t(
                    isDisclaimerStep
                      ? 'onboarding.appName'
                      : 'onboarding.locationTitle',
                  )}
                </Text>
                {isDisclaimerStep && (
                  <Text className="text-secondary">
                    {t('onboarding.tagline')}
                  </Text>
                )}
              </View>
            </View>
            {isDisclaimerStep ? (
              <Disclaimer />
            ) : (
              <View className="gap-4">
                <Statement
                  icon={MapIcon}
                  title={t('onboarding.locationMapTitle')}
                  text={t('onboarding.locationMapText')}
                />
                <Statement
                  icon={Navigation}
                  title={t('onboarding.locationFlyTitle')}
                  text={t('onboarding.locationFlyText')}
                />
              </View>
            )}
          </View>
        </View>
      </ScrollView>
      <View className="w-full max-w-[520px] gap-1 self-center px-5 pb-4 pt-3">
        {isDisclaimerStep ? (
          <Button
            label={t('onboarding.accept')}
            onPress={onboarding.acceptDisclaimer}
          />
        ) : (
          <>
            <Button
              label={t('onboarding.allowLocation')}
              isLoading={onboarding.isRequestingLocation}
              onPress={onboarding.requestLocation}
            />
            <Button
              variant="plain"
              label={t('onboarding.skipLocation')}
              onPress={onboarding.completeOnboarding}
            />
          </>
        )}
      </View>
    </View>
  );
}
