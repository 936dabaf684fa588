export default {
  title: 'Settings',
  more: {
    title: 'More',
    aip: 'AIP',
    aipHint: 'Official documents and charts',
    aircraft: 'Aircraft',
    aircraftHint: 'Cruise speed and default altitude',
    savedRoutes: 'Saved routes',
    savedRoutesHint: 'Routes kept on this phone',
    settingsHint: 'Units, language, account and legend',
  },
  sections: {
    account: 'Account',
    units: 'Units',
    display: 'Display',
    data: 'Data',
    about: 'About Trawers',
  },
  distance: 'Distance',
  speed: 'Speed',
  altitude: 'Altitude',
  language: 'Language',
  languages: {system: 'System', en: 'English', pl: 'Polski'},
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  diagnostics: 'Send crash reports',
  diagnosticsHint:
    'App version, platform and where the error happened. Never your identity or position.',
  disclaimer: 'Disclaimer',
  disclaimerAccepted: 'Accepted {{time}}',
  version: 'Trawers {{version}}',
  recovery: {
    title: 'Trawers ran into a problem',
    message: 'Your routes and aircraft are safe on this phone.',
    action: 'Continue',
    leaveFlyMode: 'Leave Fly mode',
  },
  dataSources: {
    title: 'Data sources',
    intro:
      'Each time shows when the Trawers server last received the data. Trawers is not an official product of any of these providers.',
    age: '{{age}} ago',
    unreachable:
      'The server cannot be reached. Update times may be old or missing.',
    failing: 'Last update failed',
    names: {
      airspace: 'Airspace, aerodromes and VFR points',
      usePlans: 'Airspace use plans',
      weather: 'METAR and TAF',
      hazards: 'SIGMET, GAMET and low-level chart',
      notams: 'NOTAM',
      aip: 'AIP, charts and IFR points',
      terrain: 'Terrain',
      fuel: 'Fuel prices',
    },
    credits: {
      airspace:
        'openAIP and its contributors, CC BY-NC 4.0. Additional aerodrome data: OurAirports, public domain.',
      usePlans: 'Polish Air Navigation Services Agency (PANSA).',
      weather:
        'Institute of Meteorology and Water Management (IMGW-PIB), and NOAA Aviation Weather Center.',
      hazards: 'IMGW-PIB, and NOAA Aviation Weather Center.',
      notams: 'Eurocontrol EAD, through autorouter.',
      aip: '© PANSA. Documents open from the agency’s own site.',
      terrain:
        'EU-DEM (Copernicus data, funded by the European Union), SRTM and GMTED2010 (U.S. Geological Survey), ETOPO1 (NOAA).',
      fuel: 'Suppliers, aero clubs and pilots’ reports.',
    },
    baseMap: 'Base map: Google. Magnetic variation: World Magnetic Model.',
  },
  storage: {
    title: 'Offline storage',
    intro:
      'What is saved here works without a connection. Trawers keeps it up to date while you are online; documents are saved when you open them.',
    names: {
      datasets: 'Airspace and briefing data',
      terrain: 'Terrain',
      weatherCharts: 'Weather charts',
      documents: 'Charts and AIP documents',
    },
    size: '{{size}} MB',
    none: 'Nothing saved',
    clearDocuments: 'Remove saved documents',
    clear: 'Remove',
    clearTitle: 'Remove saved documents?',
    clearMessage:
      'You will need a connection to open charts and AIP documents again.',
    failed: 'Some files could not be read or removed. Try again.',
    quarantined:
      'Saved items that could not be read: {{recordCount}}. They were set aside, not deleted. If a newer version of Trawers saved them, update the app.',
  },
  legend: {
    title: 'Legend',
    sections: {
      ifr: 'IFR points and navaids',
      vfr: 'VFR and route points',
      aerodromes: 'Aerodromes',
      zones: 'Airspace',
      activity: 'Airspace activity',
    },
    entries: {
      ifrCompulsory: {
        name: 'IFR point, compulsory',
        meaning: 'IFR traffic always reports here.',
      },
      ifrOnRequest: {
        name: 'IFR point, on request',
        meaning: 'IFR traffic reports here when asked.',
      },
      vor: {name: 'VOR', meaning: 'VHF beacon that gives a radial.'},
      vorDme: {name: 'VOR-DME', meaning: 'Radial and distance.'},
      dme: {name: 'DME', meaning: 'Distance only.'},
      ndb: {name: 'NDB', meaning: 'Non-directional beacon, for an ADF.'},
      tacan: {
        name: 'TACAN',
        meaning: 'Military beacon; its distance works with a DME.',
      },
      vfrCompulsory: {
        name: 'VFR point, compulsory',
        meaning: 'Report when you pass it.',
      },
      vfrOnRequest: {
        name: 'VFR point, on request',
        meaning: 'Report when asked.',
      },
      userPoint: {name: 'User point', meaning: 'A place that you saved.'},
      routePoint: {
        name: 'Route point',
        meaning: 'A turning point of your route.',
      },
      international: {
        name: 'International airport',
        meaning: 'Expect airline traffic.',
      },
      water: {name: 'Water aerodrome', meaning: 'Seaplanes only.'},
      paved: {
        name: 'Aerodrome, paved runway',
        meaning: 'The bar shows the runway’s direction.',
      },
      unpaved: {
        name: 'Aerodrome, grass runway',
        meaning: 'Grass or another unpaved surface.',
      },
      military: {
        name: 'Military aerodrome',
        meaning: 'Civil use needs permission.',
      },
      landingStrip: {
        name: 'Landing strip',
        meaning: 'Also glider and ultralight sites. Ask before you land.',
      },
      heliport: {name: 'Heliport', meaning: 'Helicopters only.'},
      closed: {name: 'Closed aerodrome', meaning: 'A landmark only.'},
      fuel: {name: 'Fuel', meaning: 'A fuel point is known at this aerodrome.'},
      controlled: {
        name: 'CTR, MATZ, TMA',
        meaning: 'Controlled and military aerodrome airspace.',
      },
      aerodromeZone: {
        name: 'ATZ, RMZ, TMZ',
        meaning: 'Aerodrome traffic, radio and transponder zones.',
      },
      reserved: {
        name: 'TSA, TRA, MRT',
        meaning: 'Reserved at the times in the use plan.',
      },
      restricted: {
        name: 'P, R, D',
        meaning: 'Prohibited, restricted and danger areas.',
      },
      active: {name: 'Active', meaning: 'Strong edge and tinted fill.'},
      inactive: {
        name: 'Not active',
        meaning: 'Faint edge. Not reserved now in the selected plan.',
      },
      unknown: {
        name: 'Activity unknown',
        meaning:
          'Drawn like active, with “?” in its label. Treat it as active.',
      },
    },
  },
};
