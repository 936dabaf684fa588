export default {
  kinds: {
    FUEL_REPORT: 'Fuel point',
    ERROR_REPORT: 'Error report',
    FEEDBACK: 'Feedback',
  },
  send: 'Send',
  signInAndSend: 'Sign in and send',
  textRequired: 'Write a few words.',
  textTooLong: 'Shorten this to {{maximum}} characters. It has {{length}}.',
  saveFailed:
    'This could not be saved on your phone. Free some space and try again.',
  refused: '{{kind}} not accepted. The server says: “{{message}}”',
  refusalReason: 'This was not accepted. The server says: “{{message}}”',
  queued: {
    title: 'Queued',
    message:
      'It is saved on this phone and goes out as soon as the server can be reached.',
  },
  sent: {
    title: 'Sent. Thank you!',
    FUEL_REPORT:
      'Other pilots will see this fuel point once it has been reviewed.',
    ERROR_REPORT: 'We will check it and correct the aerodrome card.',
    FEEDBACK: 'It goes straight to the people who build Trawers.',
  },
  fuel: {
    title: 'Report fuel point',
    intro: 'Reports are reviewed before other pilots see them.',
    aerodrome: 'Aerodrome',
    aerodromeRequired: 'Choose an aerodrome from the list.',
    fuels: 'Fuel types',
    fuelsRequired: 'Choose at least one fuel type.',
    note: 'Note (optional)',
    notePlaceholder: 'Opening hours, payment, whom to ask',
  },
  error: {
    title: 'Report error',
    category: 'What is wrong?',
    categoryRequired: 'Choose what is wrong.',
    categories: {
      FREQUENCY: 'Frequency',
      PHONE: 'Phone',
      RUNWAY: 'Runway',
      OTHER: 'Other',
    },
    text: 'Description',
    textPlaceholder: 'The correct value, and where you found it',
  },
  feedback: {
    title: 'Feedback',
    intro:
      'Feedback is anonymous. If you would like a reply, add a way to reach you.',
    kind: 'Kind of feedback',
    kinds: {IDEA: 'Idea', BUG: 'Bug', SUGGESTION: 'Suggestion'},
    text: 'Message',
    textPlaceholder: 'What would make Trawers better for you?',
  },
  outbox: {
    title: 'Outbox',
    queuedCount: '{{itemCount}} queued',
    refused: 'Not accepted',
    sendNow: 'Send now',
    remove: 'Remove',
    removeTitle: 'Remove from the outbox?',
    removeMessage: 'It will not be sent.',
    empty: {
      title: 'Nothing is queued',
      message: 'Reports that cannot be sent at once wait here.',
    },
  },
};
