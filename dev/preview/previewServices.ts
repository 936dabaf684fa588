import type {PlatformServices} from '@/platform/PlatformServices';

import packageJson from '../../package.json';
import PreviewMapView from './map/PreviewMapView';
import {pickFile, saveFile} from './previewFileDialogs';
import {previewFileStorage} from './previewFileStorage';
import {previewLocation} from './previewLocation';
import {PreviewPdfView} from './PreviewPdfView';

const SECRET_KEY = 'preview.keychain';

export const previewServices: PlatformServices = {
  // `?api=ORIGIN` points one tab at another backend.
  apiUrl:
    new URLSearchParams(window.location.search).get('api') ??
    process.env.API_URL!,
  appVersion: packageJson.version,
  MapView: PreviewMapView,
  PdfView: PreviewPdfView,
  location: previewLocation,
  fileStorage: previewFileStorage,
  keychain: {
    readSecret: async () => localStorage.getItem(SECRET_KEY),
    writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
    removeSecret: async () => localStorage.removeItem(SECRET_KEY),
  },
  pickFile,
  shareText: (title, text) =>
    saveFile({name: `${title}.txt`, mimeType: 'text/plain', text}),
  shareFile: saveFile,
  setColorScheme: scheme => {
    document.documentElement.style.colorScheme =
      scheme === 'system' ? 'light dark' : scheme;
  },
  setKeepAwake: isEnabled => {
    document.body.dataset.keepAwake = String(isEnabled);
  },
  subscribeToUncaughtErrors: listener => {
    const handleError = (event: ErrorEvent): void => listener(event.error);
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
  openSystemSettings: async () => {
    document.body.dataset.systemSettingsOpened = 'true';
  },
};
