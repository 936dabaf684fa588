import type {ReactElement} from 'react';
import {match} from 'ts-pattern';

import {AerodromeSymbol} from '@/components/maps/symbols/AerodromeSymbol';
import {NavPointSymbol} from '@/components/maps/symbols/NavPointSymbol';
import {ZoneSwatch} from '@/components/maps/symbols/ZoneSwatch';
import {getMainRunway} from '@/domain/mapOverlays';
import type {SearchItem} from '@/domain/search/searchItem';

export function SearchItemSymbol({item}: {item: SearchItem}): ReactElement {
  return match(item)
    .with({kind: 'aerodrome'}, ({aerodrome}) => {
      const runway = getMainRunway(aerodrome);
      return (
        <AerodromeSymbol
          kind={aerodrome.kind}
          runwayHeadingDeg={runway?.headingDeg ?? null}
          isPaved={runway?.isPaved ?? false}
        />
      );
    })
    .with({kind: 'navPoint'}, ({navPoint}) => (
      <NavPointSymbol
        kind={navPoint.kind}
        isCompulsory={navPoint.compulsory}
        navaidType={navPoint.navaidType}
      />
    ))
    .with({kind: 'zone'}, ({zone}) => (
      <ZoneSwatch type={zone.type} appearance="ACTIVE" />
    ))
    .exhaustive();
}
