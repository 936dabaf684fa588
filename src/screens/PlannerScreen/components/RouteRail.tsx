import type {ReactElement} from 'react';
import {View} from 'react-native';

interface RouteRailProps {
  hasIncomingLeg: boolean;
  hasOutgoingLeg: boolean;
}

/** The route's line and one point on it, beside a point's row. */
export function RouteRail({
  hasIncomingLeg,
  hasOutgoingLeg,
}: RouteRailProps): ReactElement {
  return (
    <View className="w-[15px] items-center">
      <View className="h-[14px] w-[3px]">
        {hasIncomingLeg && <View className="h-3 bg-route" />}
      </View>
      <View className="h-[15px] w-[15px] rounded-full border-[3px] border-route" />
      {hasOutgoingLeg && <View className="mt-0.5 w-[3px] flex-1 bg-route" />}
    </View>
  );
}
