export default {
  signIn: 'Zaloguj się',
  signInHint: 'Aby zgłaszać punkty tankowania i błędy',
  signInAgain: 'Zaloguj się ponownie',
  signedIn: 'Zalogowano',
  sessionExpired: 'Sesja wygasła. Zaloguj się ponownie, aby wysłać zgłoszenia.',
  email: {
    heading: 'Zaloguj się adresem e-mail',
    intro:
      'Wyślemy Ci jednorazowy kod. Hasło nie jest potrzebne, a inni piloci nie zobaczą Twojego adresu.',
    label: 'E-mail',
    placeholder: 'nazwa@example.com',
    submit: 'Wyślij kod',
    invalid: 'Wpisz adres w postaci nazwa@example.com.',
  },
  code: {
    heading: 'Sprawdź skrzynkę',
    intro:
      'Wysłaliśmy 6-cyfrowy kod na adres {{email}}. Jest ważny przez 10 minut.',
    label: 'Kod',
    invalid: 'Wpisz wszystkie 6 cyfr.',
    resend: 'Wyślij nowy kod',
    resendIn: 'Nowy kod za {{seconds}} s',
    resent: 'Nowy kod jest w drodze',
    changeEmail: 'Użyj innego adresu',
  },
  errors: {
    INVALID_CODE: 'Kod jest błędny lub wygasł. Sprawdź go albo wyślij nowy.',
    RATE_LIMITED: 'Zbyt wiele prób. Spróbuj ponownie za {{minutes}} min.',
    MAIL_UNAVAILABLE:
      'Nie udało się wysłać wiadomości. Sprawdź adres lub spróbuj za minutę.',
    UNREACHABLE:
      'Brak połączenia z serwerem. Sprawdź internet i spróbuj ponownie.',
    FAILED: 'Nie udało się. Spróbuj ponownie za chwilę.',
  },
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować?',
    message:
      'Trasy i statki powietrzne zostaną w telefonie. Zgłoszenia z kolejki poczekają na ponowne zalogowanie.',
    confirm: 'Tak, wyloguj',
    done: 'Wylogowano',
  },
  deleteAccount: {
    action: 'Usuń konto',
    title: 'Usunąć konto?',
    message:
      'Twój adres e-mail, zgłoszenia błędów i niezatwierdzone punkty tankowania zostaną trwale usunięte. Zatwierdzone punkty zostaną, bez Twoich danych. Trasy i statki powietrzne zostaną w telefonie.',
    confirm: 'Usuń na zawsze',
    done: 'Konto usunięte',
  },
};
