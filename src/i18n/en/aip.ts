export default {
  title: 'AIP Poland',
  notChecked: 'AIP not available',
  search: 'Search documents',
  effective: 'Effective {{date}}',
  noMatchTitle: 'No document matches',
  noMatchMessage: 'Try a section number, an ICAO code or another volume.',
  openDocument: 'Open {{title}}',
  saved: 'Saved',
  newerIssue: 'Newer issue',
  pdf: {
    downloading: 'Downloading the document',
    page: 'Page {{page}} of {{pageCount}}',
    olderIssue:
      'A newer issue exists, effective {{date}}. You are reading the saved older one.',
    downloadFailedTitle: 'The document could not be downloaded',
    downloadFailedMessage:
      'It is not saved on this phone yet. Check your connection and try again.',
    unreadableTitle: 'The document could not be opened',
    unreadableMessage: 'The saved file is damaged. Download it again.',
  },
};
