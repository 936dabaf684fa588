import {AerodromeSymbol} from '@/components/maps/symbols/AerodromeSymbol';
import {FuelSymbol} from '@/components/maps/symbols/FuelSymbol';
import {NavPointSymbol} from '@/components/maps/symbols/NavPointSymbol';
import {RoutePointSymbol} from '@/components/maps/symbols/RoutePointSymbol';
import {ZoneSwatch} from '@/components/maps/symbols/ZoneSwatch';

const RUNWAY_HEADING_DEG = 60;

/** The map's own symbols, by their translation keys. */
export const LEGEND_SECTIONS = [
  {
    key: 'ifr',
    entries: [
      {
        key: 'ifrCompulsory',
        symbol: <NavPointSymbol kind="IFR" isCompulsory />,
      },
      {key: 'ifrOnRequest', symbol: <NavPointSymbol kind="IFR" />},
      {key: 'vor', symbol: <NavPointSymbol kind="NAVAID" navaidType="VOR" />},
      {
        key: 'vorDme',
        symbol: <NavPointSymbol kind="NAVAID" navaidType="VOR-DME" />,
      },
      {key: 'dme', symbol: <NavPointSymbol kind="NAVAID" navaidType="DME" />},
      {key: 'ndb', symbol: <NavPointSymbol kind="NAVAID" navaidType="NDB" />},
      {
        key: 'tacan',
        symbol: <NavPointSymbol kind="NAVAID" navaidType="TACAN" />,
      },
    ],
  },
  {
    key: 'vfr',
    entries: [
      {
        key: 'vfrCompulsory',
        symbol: <NavPointSymbol kind="VFR" isCompulsory />,
      },
      {key: 'vfrOnRequest', symbol: <NavPointSymbol kind="VFR" />},
      {key: 'userPoint', symbol: <NavPointSymbol kind="USER" />},
      {key: 'routePoint', symbol: <RoutePointSymbol />},
    ],
  },
  {
    key: 'aerodromes',
    entries: [
      {
        key: 'international',
        symbol: (
          <AerodromeSymbol
            kind="INTERNATIONAL"
            runwayHeadingDeg={RUNWAY_HEADING_DEG}
            isPaved
          />
        ),
      },
      {
        key: 'paved',
        symbol: (
          <AerodromeSymbol
            kind="CIVIL"
            runwayHeadingDeg={RUNWAY_HEADING_DEG}
            isPaved
          />
        ),
      },
      {
        key: 'unpaved',
        symbol: (
          <AerodromeSymbol
            kind="CIVIL"
            runwayHeadingDeg={RUNWAY_HEADING_DEG}
            isPaved={false}
          />
        ),
      },
      {
        key: 'military',
        symbol: (
          <AerodromeSymbol
            kind="MILITARY"
            runwayHeadingDeg={RUNWAY_HEADING_DEG}
            isPaved
          />
        ),
      },
      {
        key: 'landingStrip',
        symbol: (
          <AerodromeSymbol
            kind="LANDING_STRIP"
            runwayHeadingDeg={RUNWAY_HEADING_DEG}
            isPaved={false}
          />
        ),
      },
      {
        key: 'heliport',
        symbol: (
          <AerodromeSymbol kind="HELIPORT" runwayHeadingDeg={null} isPaved />
        ),
      },
      {
        key: 'water',
        symbol: (
          <AerodromeSymbol
            kind="WATER"
            runwayHeadingDeg={null}
            isPaved={false}
          />
        ),
      },
      {
        key: 'closed',
        symbol: (
          <AerodromeSymbol
            kind="CLOSED"
            runwayHeadingDeg={null}
            isPaved={false}
          />
        ),
      },
      {key: 'fuel', symbol: <FuelSymbol />},
    ],
  },
  {
    key: 'zones',
    entries: [
      {
        key: 'controlled',
        symbol: <ZoneSwatch type="CTR" appearance="ACTIVE" />,
      },
      {
        key: 'aerodromeZone',
        symbol: <ZoneSwatch type="ATZ" appearance="ACTIVE" />,
      },
      {key: 'reserved', symbol: <ZoneSwatch type="TSA" appearance="ACTIVE" />},
      {key: 'restricted', symbol: <ZoneSwatch type="R" appearance="ACTIVE" />},
    ],
  },
  {
    key: 'activity',
    entries: [
      {key: 'active', symbol: <ZoneSwatch type="TSA" appearance="ACTIVE" />},
      {
        key: 'inactive',
        symbol: <ZoneSwatch type="TSA" appearance="INACTIVE" />,
      },
      {key: 'unknown', symbol: <ZoneSwatch type="TSA" appearance="UNKNOWN" />},
    ],
  },
] as const;
