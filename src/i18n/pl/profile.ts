export default {
  title: 'Profil',
  chartLabel:
    'Przekrój trasy. Te same strefy znajdziesz na ekranie „Przestrzeń na trasie”.',
  expand: 'Powiększ profil',
  shrink: 'Zmniejsz profil',
  zoomIn: 'Przybliż profil',
  zoomOut: 'Oddal profil',
  setAllAltitudes: 'Ustaw wysokość wszystkich odcinków',
  legAltitude: 'Wysokość od {{from}} do {{to}}',
  hint: 'Przeciągnij odcinek, aby zmienić wysokość. Dotknij, aby zobaczyć strefy.',
  noTerrain: 'Brak danych terenu',
  terrainLoading: 'Wczytywanie terenu…',
  legend: {
    msa: 'MSA (tylko teren, bez przeszkód)',
    minHeight: 'Teren + {{height}}',
    altitude: 'Planowana wysokość',
    transition: 'Wznoszenie i zniżanie',
    conflict: 'Konflikt lub za nisko',
    belowMsa: 'Poniżej MSA',
    vfrPoint: 'Punkt VFR',
    ifrPoint: 'Punkt IFR lub radiopomoc',
  },
  sheet: {
    title: 'Przestrzeń na {{distance}} trasy',
    terrain: 'teren {{elevation}}',
    noZones: 'Nie znaleziono stref w tej części trasy.',
  },
};
