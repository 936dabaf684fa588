export default {
  kinds: {
    FUEL_REPORT: 'Punkt tankowania',
    ERROR_REPORT: 'Zgłoszenie błędu',
    FEEDBACK: 'Opinia',
  },
  send: 'Wyślij',
  signInAndSend: 'Zaloguj się i wyślij',
  textRequired: 'Napisz kilka słów.',
  textTooLong: 'Skróć tekst do {{maximum}} znaków. Teraz: {{length}}.',
  saveFailed:
    'Nie udało się zapisać w telefonie. Zwolnij trochę miejsca i spróbuj ponownie.',
  refused:
    '{{kind}} – nie przyjęto. Odpowiedź serwera (po angielsku): „{{message}}”',
  refusalReason:
    'Nie przyjęto zgłoszenia. Odpowiedź serwera (po angielsku): „{{message}}”',
  queued: {
    title: 'W kolejce',
    message: 'Zapisano w telefonie. Wyślemy, gdy tylko serwer będzie dostępny.',
  },
  sent: {
    title: 'Wysłano. Dziękujemy!',
    FUEL_REPORT: 'Inni piloci zobaczą ten punkt po weryfikacji.',
    ERROR_REPORT: 'Sprawdzimy zgłoszenie i poprawimy kartę lotniska.',
    FEEDBACK: 'Wiadomość trafi prosto do twórców aplikacji.',
  },
  fuel: {
    title: 'Zgłoś punkt tankowania',
    intro: 'Zgłoszenia weryfikujemy, zanim zobaczą je inni piloci.',
    aerodrome: 'Lotnisko',
    aerodromeRequired: 'Wybierz lotnisko z listy.',
    fuels: 'Rodzaje paliwa',
    fuelsRequired: 'Wybierz co najmniej jeden rodzaj paliwa.',
    note: 'Uwagi (opcjonalnie)',
    notePlaceholder: 'Godziny pracy, płatność, kogo pytać',
  },
  error: {
    title: 'Zgłoś błąd',
    category: 'Co się nie zgadza?',
    categoryRequired: 'Wybierz, co się nie zgadza.',
    categories: {
      FREQUENCY: 'Częstotliwość',
      PHONE: 'Telefon',
      RUNWAY: 'Droga startowa',
      OTHER: 'Inne',
    },
    text: 'Opis',
    textPlaceholder: 'Poprawna wartość i jej źródło',
  },
  feedback: {
    title: 'Opinia',
    intro:
      'Opinie są anonimowe. Jeśli chcesz dostać odpowiedź, dopisz kontakt do siebie.',
    kind: 'Rodzaj opinii',
    kinds: {IDEA: 'Pomysł', BUG: 'Błąd', SUGGESTION: 'Sugestia'},
    text: 'Wiadomość',
    textPlaceholder: 'Co możemy zrobić lepiej?',
  },
  outbox: {
    title: 'Do wysłania',
    queuedCount: 'W kolejce: {{itemCount}}',
    refused: 'Nie przyjęto',
    sendNow: 'Wyślij teraz',
    remove: 'Usuń',
    removeTitle: 'Usunąć z kolejki?',
    removeMessage: 'Nie zostanie wysłane.',
    empty: {
      title: 'Kolejka jest pusta',
      message: 'Tu czekają zgłoszenia, których nie da się wysłać od razu.',
    },
  },
};
