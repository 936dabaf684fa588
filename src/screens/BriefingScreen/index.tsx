import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import {useAnalysisInput, useRouteAnalysis} from '@/hooks/useRouteAnalysis';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {RouteBriefing} from './sections/RouteBriefing';

export default function BriefingScreen(): ReactElement {
  const {t} = useTranslation('briefing');
  const navigation = useAppNavigation();
  const input = useAnalysisInput();
  const analysis = useRouteAnalysis();

  if (input !== null && analysis !== null) {
    return <RouteBriefing input={input} analysis={analysis} />;
  }
  return (
    <ScreenLayout title={t('title')}>
      <StateMessage
        icon={ClipboardCheck}
        title={t('noRoute.title')}
        message={t('noRoute.message')}
        action={{
          label: t('noRoute.action'),
          onPress: () => navigation.replace('Planner'),
        }}
      />
    </ScreenLayout>
  );
}
