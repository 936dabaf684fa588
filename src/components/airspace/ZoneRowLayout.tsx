import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {AirspaceZone} from '@/domain/airspace';

import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useZoneText} from './useZoneText';
import {ZoneLimits} from './ZoneLimits';
import {ZoneTypeTile} from './ZoneTypeTile';

interface ZoneRowLayoutProps {
  zone: AirspaceZone;
  onPress?: () => void;
  /** Shown under the name and the description. */
  children: ReactNode;
}

/** What every zone row shows: type, name, limits, entry requirement and frequencies. */
export function ZoneRowLayout({
  zone,
  onPress,
  children,
}: ZoneRowLayoutProps): ReactElement {
  const description = useZoneText().describeZone(zone);
  const content = (
    <View className="flex-row gap-3 py-3.5">
      <ZoneTypeTile type={zone.type} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text className="font-semibold">{zone.name}</Text>
            {description !== '' && (
              <Text className="text-sm text-secondary">{description}</Text>
            )}
          </View>
          <ZoneLimits limits={zone} />
        </View>
        {children}
      </View>
    </View>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}
