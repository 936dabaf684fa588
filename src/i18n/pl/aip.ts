export default {
  title: 'AIP Polska',
  notChecked: 'AIP niedostępny',
  search: 'Szukaj dokumentów',
  effective: 'Obowiązuje od {{date}}',
  noMatchTitle: 'Żaden dokument nie pasuje',
  noMatchMessage: 'Wpisz numer rozdziału lub kod ICAO albo wybierz inny tom.',
  openDocument: 'Otwórz {{title}}',
  saved: 'Zapisany',
  newerIssue: 'Nowe wydanie',
  pdf: {
    downloading: 'Pobieranie dokumentu',
    page: 'Strona {{page}} z {{pageCount}}',
    olderIssue:
      'Jest nowsze wydanie, obowiązujące od {{date}}. Czytasz starsze, zapisane w telefonie.',
    downloadFailedTitle: 'Nie udało się pobrać dokumentu',
    downloadFailedMessage:
      'Nie jest jeszcze zapisany w telefonie. Sprawdź połączenie i spróbuj ponownie.',
    unreadableTitle: 'Nie udało się otworzyć dokumentu',
    unreadableMessage: 'Zapisany plik jest uszkodzony. Pobierz go ponownie.',
  },
};
