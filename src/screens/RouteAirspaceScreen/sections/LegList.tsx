import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import type {RouteAnalysis} from '@/domain/routeAnalysis';

import {LegCard} from '../components/LegCard';
import {CheckSummary} from './CheckSummary';
import {UnlocatedReservations} from './UnlocatedReservations';

/** A long route has hundreds of crossings, so legs mount as they come into view. */
export function LegList({analysis}: {analysis: RouteAnalysis}): ReactElement {
  return (
    <FlatList
      data={analysis.legs}
      keyExtractor={({leg}) => String(leg.index)}
      renderItem={({item}) => <LegCard analysis={item} />}
      initialNumToRender={3}
      contentContainerClassName="gap-3 p-4"
      ListHeaderComponent={<CheckSummary analysis={analysis} />}
      ListFooterComponent={
        <View>
          <UnlocatedReservations
            reservations={analysis.unlocatedReservations}
          />
          <DataFooter />
        </View>
      }
    />
  );
}
