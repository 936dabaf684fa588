import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';

import {DataFooter} from '@/components/DataFooter';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {getRouteTitle} from '@/domain/route/route';
import type {AnalysisInput, RouteAnalysis} from '@/domain/routeAnalysis';
import {usePlatformServices} from '@/platform/PlatformServicesContext';
import {showToast} from '@/utils/showToast';

import {useBriefing} from '../hooks/useBriefing';
import {useBriefingLocale} from '../hooks/useBriefingLocale';
import {formatBriefingText} from '../text/formatBriefingText';
import {HAZARD_TOPICS, PLANNING_TOPICS} from '../text/summaryRow';
import {AerodromeList} from './AerodromeList';
import {AltitudeSuggestions} from './AltitudeSuggestions';
import {ChangeList} from './ChangeList';
import {FlightHeader} from './FlightHeader';
import {OfflineFooter} from './OfflineFooter';
import {SourceTimes} from './SourceTimes';
import {SummaryList} from './SummaryList';
import {TimeStrip} from './TimeStrip';

interface RouteBriefingProps {
  input: AnalysisInput;
  analysis: RouteAnalysis;
}

export function RouteBriefing({
  input,
  analysis,
}: RouteBriefingProps): ReactElement {
  const locale = useBriefingLocale();
  const {t} = locale;
  const {shareText} = usePlatformServices();
  const briefing = useBriefing(analysis);
  const resources = Object.values(briefing.sources);
  const failedResources = resources.filter(({failure}) => failure !== null);
  const isOffline = failedResources.some(({failure}) => failure === 'NETWORK');

  function shareBriefing(): void {
    const title = t('share.title', {
      route: getRouteTitle(briefing.flight.route),
    });
    shareText(title, formatBriefingText(briefing, locale)).catch(() =>
      showToast(t('share.failed')),
    );
  }

  return (
    <ScreenLayout
      title={t('title')}
      headerRight={
        <IconButton
          icon={Share}
          label={t('share.action')}
          onPress={shareBriefing}
        />
      }
      footer={<OfflineFooter aerodromes={briefing.aerodromes} />}>
      <ScrollContent>
        <FlightHeader briefing={briefing} />
        {failedResources.length > 0 && (
          <Notice
            icon={CloudOff}
            message={t(isOffline ? 'offline' : 'refreshFailed')}
            action={{
              label: t('retry'),
              onPress: () =>
                failedResources.forEach(resource => resource.refetch()),
            }}
          />
        )}
        <ChangeList isFetching={resources.some(({isFetching}) => isFetching)} />
        <SummaryList topics={HAZARD_TOPICS} briefing={briefing} />
        <AltitudeSuggestions input={input} briefing={briefing} />
        <TimeStrip input={input} briefing={briefing} />
        <SummaryList topics={PLANNING_TOPICS} briefing={briefing} />
        <AerodromeList aerodromes={briefing.aerodromes} />
        <SourceTimes briefing={briefing} />
        <DataFooter />
      </ScrollContent>
    </ScreenLayout>
  );
}
