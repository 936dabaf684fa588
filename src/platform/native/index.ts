import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Appearance, Linking} from 'react-native';
import {getVersion} from 'react-native-device-info';

import type {PlatformServices} from '../PlatformServices';
import {getApiUrl} from './getApiUrl';
import {nativeFileStorage} from './nativeFileStorage';
import {nativeKeychain} from './nativeKeychain';
import {nativeLocation} from './nativeLocation';
import NativeMapView from './NativeMapView';
import {NativePdfView} from './NativePdfView';
import {pickFile} from './pickFile';
import {shareFile, shareText} from './share';
import {subscribeToUncaughtErrors} from './uncaughtErrors';

export const nativeServices: PlatformServices = {
  apiUrl: getApiUrl(),
  appVersion: getVersion(),
  MapView: NativeMapView,
  PdfView: NativePdfView,
  location: nativeLocation,
  fileStorage: nativeFileStorage,
  keychain: nativeKeychain,
  pickFile,
  shareText,
  shareFile,
  subscribeToUncaughtErrors,
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  openSystemSettings: () => Linking.openSettings(),
};
