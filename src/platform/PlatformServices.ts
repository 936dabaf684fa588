import type {FileStorage} from './FileStorage';
import type {LocationService} from './LocationService';
import type {MapViewComponent} from './MapView';
import type {PdfViewComponent} from './PdfView';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Holds the session token. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** Everything that needs a phone. The entry point hands an implementation to `App`. */
export interface PlatformServices {
  /** Origin of the Trawers server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  MapView: MapViewComponent;
  PdfView: PdfViewComponent;
  location: LocationService;
  fileStorage: FileStorage;
  keychain: Keychain;
  /** Resolves to `null` if the pilot cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareText(title: string, text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Themes what the system draws: share sheet, file picker, text menus and navigation bar. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  setKeepAwake(isEnabled: boolean): void;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` before the platform handles the error. Returns the function that unsubscribes. */
  subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
}
