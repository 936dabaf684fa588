export default {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  clearText: 'Clear text',
  loading: 'Loading',
  unknown: 'Unknown',
  notChecked: 'Not checked',
  footer: 'Supplementary information. Verify in official sources.',
  asOf: 'as of {{time}}',
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirm: 'Discard',
  },
  resource: {
    neverFetched:
      'The server has not received this data from its source yet. Check the official source.',
    offlineCached: 'Offline. Showing saved data as of {{time}}.',
    failedCached: 'Could not refresh. Showing saved data as of {{time}}.',
  },
  error: {
    NETWORK:
      'No connection to the server, and nothing is saved on this phone yet.',
    TIMEOUT: 'The server did not answer within 10 seconds.',
    HTTP: 'The server is unavailable right now.',
    INVALID_REPLY:
      'The server sent data that this version of the app cannot read.',
  },
  time: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
};
