/** Every `FileStorage` directory. The Offline storage screen lists each one. */
export const STORAGE_DIRECTORIES = {
  terrain: 'terrain',
  weatherCharts: 'sigwx',
  documents: 'documents',
} as const;
