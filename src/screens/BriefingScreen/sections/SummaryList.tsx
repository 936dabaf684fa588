import type {LucideIcon} from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Fuel from 'lucide-react-native/icons/fuel';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactElement, useState} from 'react';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {Briefing} from '../hooks/useBriefing';
import {useBriefingLocale} from '../hooks/useBriefingLocale';
import {DetailSheet, type SheetTopic} from '../modals/DetailSheet';
import {describeSummary} from '../text/describeSummary';
import type {Topic} from '../text/summaryRow';

const ICONS: Record<Topic, LucideIcon> = {
  airspace: Layers,
  terrain: Mountain,
  weather: CloudSun,
  sigmet: CloudLightning,
  notam: TriangleAlert,
  fuel: Fuel,
  daylight: Sunset,
  frequencies: RadioTower,
};

interface SummaryListProps {
  topics: readonly Topic[];
  briefing: Briefing;
}

export function SummaryList({
  topics,
  briefing,
}: SummaryListProps): ReactElement {
  const locale = useBriefingLocale();
  const navigation = useAppNavigation();
  const [sheetTopic, setSheetTopic] = useState<SheetTopic | null>(null);
  const detailActions: Record<Topic, () => void> = {
    airspace: () => navigation.navigate('RouteAirspace'),
    terrain: () => setSheetTopic('terrain'),
    weather: () => navigation.navigate('Weather', {tab: 'stations'}),
    sigmet: () => navigation.navigate('Weather', {tab: 'sigmet'}),
    notam: () => navigation.navigate('Notam'),
    fuel: () => navigation.navigate('Fuel'),
    daylight: () => setSheetTopic('daylight'),
    frequencies: () => setSheetTopic('frequencies'),
  };

  return (
    <>
      <RowGroup>
        {describeSummary(topics, briefing, locale).map(
          ({topic, title, details, tone, isChecked}) => (
            <ListRow
              key={topic}
              className="py-2.5"
              title={title}
              subtitle={details.join('\n')}
              leading={
                <IconTile
                  icon={isChecked ? ICONS[topic] : CircleQuestionMark}
                  tone={tone}
                />
              }
              onPress={detailActions[topic]}
            />
          ),
        )}
      </RowGroup>
      {sheetTopic !== null && (
        <DetailSheet
          topic={sheetTopic}
          briefing={briefing}
          onClose={() => setSheetTopic(null)}
        />
      )}
    </>
  );
}
