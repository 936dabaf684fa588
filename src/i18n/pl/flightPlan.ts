export default {
  title: 'Import trasy',
  chooseFile: 'Wybierz plik',
  chooseAnother: 'Inny plik',
  confirm: 'Użyj tej trasy',
  introTitle: 'Przenieś trasę z innego planera',
  introMessage: 'Zanim cokolwiek się zmieni, zobaczysz jej punkty i wysokości.',
  formatsTitle: 'Obsługiwane pliki',
  failureTitle: 'Nie można zaimportować tego pliku',
  routeUnchanged: 'Bieżąca trasa pozostała bez zmian.',
  severalRoutes_one: 'Plik zawiera {{count}} trasę.',
  severalRoutes_few: 'Plik zawiera {{count}} trasy. Wybierz jedną.',
  severalRoutes_many: 'Plik zawiera {{count}} tras. Wybierz jedną.',
  severalRoutes_other: 'Plik zawiera {{count}} trasy. Wybierz jedną.',
  numberedRoute: 'Trasa {{number}}',
  pointCount_one: '{{count}} punkt',
  pointCount_few: '{{count}} punkty',
  pointCount_many: '{{count}} punktów',
  pointCount_other: '{{count}} punktu',
  replacesRoute:
    'Zastąpi trasę {{title}}. Przywrócisz ją przyciskiem Cofnij w planerze.',
  alternateSkipped:
    'Lotnisko zapasowe nie należy do trasy i nie zostanie zaimportowane.',
  noAltitudes:
    'Plik nie zawiera planowanych wysokości. Każdy odcinek otrzyma {{altitude}}.',
  matchingUnavailable:
    'Lotniska i punkty nie zostały pobrane, więc nie sprawdzono dopasowań.',
  matched: 'Dopasowany',
  newUserPoint: 'Nowy własny punkt',
  fileLabel: 'W pliku: „{{label}}”',
  merged: 'Scalono powtórzony punkt: {{labels}}',
  altitudeReplaced: '{{altitude}} z pliku jest poza zakresem',
  altitudeMissing: 'Brak wysokości w pliku',
  exportGpx: 'Eksportuj jako GPX',
  exportFpl: 'Eksportuj jako Garmin FPL',
  exportFailed: 'Nie udało się udostępnić trasy.',
  problem: {
    unreadableFile:
      'Nie udało się otworzyć pliku. Jeśli jest w chmurze, najpierw go pobierz.',
    fileTooLarge:
      'Plik ma ponad {{maxMegabytes}} MB. Plan lotu zajmuje zwykle kilka kilobajtów.',
    emptyFile: 'Plik jest pusty.',
    notXml:
      'To nie jest plik planu lotu. Wyeksportuj trasę jako GPX, FPL, KML (nie KMZ), PLN, LNMPLN lub plan SkyDemon.',
    iniPlan:
      'To plan z Flight Simulator 2004 w układzie INI. Zapisz go jako plik XML .pln albo GPX.',
    unsupportedEncoding:
      'Kodowanie tekstu w pliku nie jest obsługiwane. Zapisz go jako UTF-8.',
    entityDeclaration:
      'Plik deklaruje encje XML, których plan lotu nie potrzebuje. Wyeksportuj go ponownie z planera.',
    malformedXml:
      'Plik jest uszkodzony lub niekompletny w wierszu {{line}}. Wyeksportuj go ponownie.',
    unknownFormat:
      'Ten plik XML („{{rootName}}”) nie jest obsługiwanym formatem planu lotu.',
    emptyPlan: 'Plan lotu jest pusty: nie ma punktów trasy.',
    trackOnly:
      'Plik zawiera zapisany ślad, a nie trasę. Wyeksportuj planowaną trasę.',
    waypointsOnly:
      'Plik zawiera pojedyncze punkty, ale nie ma trasy, która je łączy.',
    missingCoordinates:
      'Punkt {{point}} nie ma w pliku współrzędnych. Wyeksportuj plan w formacie ze współrzędnymi, na przykład GPX.',
    invalidCoordinates: 'Współrzędne punktu {{point}} są nieprawidłowe.',
    ambiguousPoint:
      'Plik podaje kilka pozycji punktu {{point}}. Wyeksportuj plan jako GPX.',
    tooFewPoints:
      'Trasa ma tylko jeden punkt. Potrzebne są co najmniej {{minPoints}}.',
    tooManyPoints:
      'Trasa ma za dużo punktów: {{pointCount}}. Limit to {{maxPoints}}.',
  },
};
