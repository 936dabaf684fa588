export default {
  title: 'Ustawienia',
  more: {
    title: 'Więcej',
    aip: 'AIP',
    aipHint: 'Oficjalne dokumenty i mapy',
    aircraft: 'Statki powietrzne',
    aircraftHint: 'Prędkość przelotowa i domyślna wysokość',
    savedRoutes: 'Zapisane trasy',
    savedRoutesHint: 'Trasy przechowywane w telefonie',
    settingsHint: 'Jednostki, język, konto i legenda',
  },
  sections: {
    account: 'Konto',
    units: 'Jednostki',
    display: 'Wygląd',
    data: 'Dane',
    about: 'O aplikacji',
  },
  distance: 'Odległość',
  speed: 'Prędkość',
  altitude: 'Wysokość',
  language: 'Język',
  languages: {system: 'Systemowy', en: 'English', pl: 'Polski'},
  theme: 'Motyw',
  themes: {system: 'Systemowy', light: 'Jasny', dark: 'Ciemny'},
  diagnostics: 'Wysyłaj raporty o awariach',
  diagnosticsHint:
    'Wersja aplikacji, platforma i miejsce błędu w kodzie. Nigdy Twoja tożsamość ani pozycja.',
  disclaimer: 'Zastrzeżenie',
  disclaimerAccepted: 'Zaakceptowano {{time}}',
  version: 'Trawers {{version}}',
  recovery: {
    title: 'W aplikacji wystąpił błąd',
    message: 'Twoje trasy i statki powietrzne są bezpieczne w telefonie.',
    action: 'Kontynuuj',
    leaveFlyMode: 'Wyjdź z trybu lotu',
  },
  dataSources: {
    title: 'Źródła danych',
    intro:
      'Czas pokazuje, kiedy serwer ostatnio pobrał dane. Trawers nie jest oficjalnym produktem żadnego z tych dostawców.',
    age: '{{age}} temu',
    unreachable:
      'Brak połączenia z serwerem. Czasy aktualizacji mogą być nieaktualne.',
    failing: 'Ostatnia aktualizacja nieudana',
    names: {
      airspace: 'Przestrzeń, lotniska i punkty VFR',
      usePlans: 'Plany użytkowania przestrzeni',
      weather: 'METAR i TAF',
      hazards: 'SIGMET, GAMET i mapa istotnych zjawisk',
      notams: 'NOTAM',
      aip: 'AIP, mapy i punkty IFR',
      terrain: 'Teren',
      fuel: 'Ceny paliw',
    },
    credits: {
      airspace:
        'openAIP i współtwórcy, CC BY-NC 4.0. Dodatkowe dane lotnisk: OurAirports, domena publiczna.',
      usePlans: 'Polska Agencja Żeglugi Powietrznej (PAŻP).',
      weather:
        'Instytut Meteorologii i Gospodarki Wodnej (IMGW-PIB) oraz NOAA Aviation Weather Center.',
      hazards: 'IMGW-PIB oraz NOAA Aviation Weather Center.',
      notams: 'Eurocontrol EAD, za pośrednictwem serwisu autorouter.',
      aip: '© PAŻP. Dokumenty są pobierane ze strony agencji.',
      terrain:
        'EU-DEM (dane Copernicus, finansowane przez Unię Europejską), SRTM i GMTED2010 (U.S. Geological Survey), ETOPO1 (NOAA).',
      fuel: 'Dostawcy, aerokluby i zgłoszenia pilotów.',
    },
    baseMap: 'Mapa podkładowa: Google. Deklinacja: World Magnetic Model.',
  },
  storage: {
    title: 'Dane offline',
    intro:
      'Zapisane tu dane działają bez internetu. Trawers odświeża je, gdy jesteś online, a dokumenty zapisuje po ich otwarciu.',
    names: {
      datasets: 'Przestrzeń i dane do briefingu',
      terrain: 'Teren',
      weatherCharts: 'Mapy pogodowe',
      documents: 'Mapy i dokumenty AIP',
    },
    size: '{{size}} MB',
    none: 'Nie zapisano',
    clearDocuments: 'Usuń zapisane dokumenty',
    clear: 'Usuń',
    clearTitle: 'Usunąć zapisane dokumenty?',
    clearMessage:
      'Ponowne otwarcie map i dokumentów AIP będzie wymagało internetu.',
    failed:
      'Nie udało się odczytać lub usunąć części plików. Spróbuj ponownie.',
    quarantined:
      'Zapisane elementy, których nie udało się odczytać: {{recordCount}}. Nie zostały usunięte. Jeśli zapisała je nowsza wersja, zaktualizuj aplikację.',
  },
  legend: {
    title: 'Legenda',
    sections: {
      ifr: 'Punkty IFR i pomoce radionawigacyjne',
      vfr: 'Punkty VFR i punkty trasy',
      aerodromes: 'Lotniska',
      zones: 'Przestrzeń powietrzna',
      activity: 'Aktywność stref',
    },
    entries: {
      ifrCompulsory: {
        name: 'Punkt IFR, obowiązkowy',
        meaning: 'Ruch IFR zawsze zgłasza tu pozycję.',
      },
      ifrOnRequest: {
        name: 'Punkt IFR, na żądanie',
        meaning: 'Ruch IFR zgłasza tu pozycję na żądanie.',
      },
      vor: {name: 'VOR', meaning: 'Radiolatarnia VHF podająca radial.'},
      vorDme: {name: 'VOR-DME', meaning: 'Radial i odległość.'},
      dme: {name: 'DME', meaning: 'Tylko odległość.'},
      ndb: {name: 'NDB', meaning: 'Radiolatarnia bezkierunkowa, dla ADF.'},
      tacan: {
        name: 'TACAN',
        meaning: 'Radiolatarnia wojskowa; odległość odczytasz przez DME.',
      },
      vfrCompulsory: {
        name: 'Punkt VFR, obowiązkowy',
        meaning: 'Zgłoś przelot nad nim.',
      },
      vfrOnRequest: {
        name: 'Punkt VFR, na żądanie',
        meaning: 'Zgłoś, gdy poprosi o to służba.',
      },
      userPoint: {
        name: 'Własny punkt',
        meaning: 'Miejsce zapisane przez Ciebie.',
      },
      routePoint: {name: 'Punkt trasy', meaning: 'Punkt zwrotny Twojej trasy.'},
      international: {
        name: 'Lotnisko międzynarodowe',
        meaning: 'Spodziewaj się ruchu komunikacyjnego.',
      },
      water: {name: 'Lotnisko wodne', meaning: 'Tylko wodnosamoloty.'},
      paved: {
        name: 'Lotnisko, pas utwardzony',
        meaning: 'Kreska pokazuje kierunek pasa.',
      },
      unpaved: {
        name: 'Lotnisko, pas trawiasty',
        meaning: 'Trawa lub inna nawierzchnia naturalna.',
      },
      military: {
        name: 'Lotnisko wojskowe',
        meaning: 'Loty cywilne wymagają zgody.',
      },
      landingStrip: {
        name: 'Lądowisko',
        meaning: 'Także szybowcowe i ultralekkie. Zapytaj przed lądowaniem.',
      },
      heliport: {name: 'Lądowisko dla śmigłowców', meaning: 'Tylko śmigłowce.'},
      closed: {
        name: 'Lotnisko zamknięte',
        meaning: 'Tylko punkt orientacyjny.',
      },
      fuel: {
        name: 'Paliwo',
        meaning: 'Na tym lotnisku jest znany punkt tankowania.',
      },
      controlled: {
        name: 'CTR, MATZ, TMA',
        meaning: 'Przestrzeń kontrolowana i strefy lotnisk wojskowych.',
      },
      aerodromeZone: {
        name: 'ATZ, RMZ, TMZ',
        meaning:
          'Strefy ruchu lotniskowego, obowiązkowej łączności i transpondera.',
      },
      reserved: {
        name: 'TSA, TRA, MRT',
        meaning: 'Rezerwowane w godzinach podanych w planie.',
      },
      restricted: {
        name: 'P, R, D',
        meaning: 'Strefy zakazane, ograniczone i niebezpieczne.',
      },
      active: {name: 'Aktywna', meaning: 'Wyraźna krawędź i wypełnienie.'},
      inactive: {
        name: 'Nieaktywna',
        meaning: 'Blada krawędź. Teraz bez rezerwacji w wybranym planie.',
      },
      unknown: {
        name: 'Aktywność nieznana',
        meaning:
          'Rysowana jak aktywna, z „?” w etykiecie. Traktuj ją jak aktywną.',
      },
    },
  },
};
