export default {
  back: 'Wstecz',
  close: 'Zamknij',
  cancel: 'Anuluj',
  save: 'Zapisz',
  delete: 'Usuń',
  done: 'Gotowe',
  retry: 'Ponów',
  clearText: 'Wyczyść tekst',
  loading: 'Wczytywanie',
  unknown: 'Nieznane',
  notChecked: 'Nie sprawdzono',
  footer: 'Informacje pomocnicze. Sprawdź w oficjalnych źródłach.',
  asOf: 'stan na {{time}}',
  discard: {
    title: 'Odrzucić zmiany?',
    message: 'Wpisane dane nie zostały zapisane.',
    confirm: 'Odrzuć',
  },
  resource: {
    neverFetched:
      'Serwer nie otrzymał jeszcze tych danych ze źródła. Sprawdź oficjalne źródło.',
    offlineCached: 'Brak połączenia. Zapisane dane, stan na {{time}}.',
    failedCached: 'Nie udało się odświeżyć. Zapisane dane, stan na {{time}}.',
  },
  error: {
    NETWORK:
      'Brak połączenia z serwerem, a w telefonie nie ma jeszcze zapisanych danych.',
    TIMEOUT: 'Serwer nie odpowiedział w ciągu 10 sekund.',
    HTTP: 'Serwer jest teraz niedostępny.',
    INVALID_REPLY:
      'Serwer przysłał dane, których ta wersja aplikacji nie potrafi odczytać.',
  },
  time: {
    today: 'Dziś',
    tomorrow: 'Jutro',
    yesterday: 'Wczoraj',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    days_one: '{{count}} dzień',
    days_few: '{{count}} dni',
    days_many: '{{count}} dni',
    days_other: '{{count}} dnia',
  },
};
