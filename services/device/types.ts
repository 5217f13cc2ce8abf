import type { ComponentType, ReactNode } from 'react';

/** Synchronous text storage. A write that fails throws. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export interface DeviceStorage {
  /** Each name is a store of its own. */
  open(name: string): KeyValueStore;
  erase(name: string): void;
}

/** The keychain. On iOS it outlives the app's other data. */
export interface Secrets {
  get(name: string): Promise<string | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as "en-GB". */
  tag: string;
  /** ISO 3166, such as "GB". */
  region: string;
  /** ISO 4217, such as "GBP". */
  currency: string;
  decimalSeparator: '.' | ',';
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PdfMaker {
  print(document: {
    html: string;
    fileName: string;
    paper: 'A4' | 'Letter';
  }): Promise<LocalFile>;
}

export interface FileWriter {
  write(file: {
    fileName: string;
    mimeType: string;
    bytes: Uint8Array;
  }): Promise<LocalFile>;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  onChange(date: Date): void;
  /** The date in words, for a system whose picker doesn't show it. */
  children: ReactNode;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also if the user cancelled. */
  shareFile(file: LocalFile): Promise<void>;
  shareLink(link: { url: string; title: string }): Promise<void>;
}

export interface DeviceClipboard {
  /** Empty if the clipboard holds no text, or the user refuses access. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export type ScannerFailure = 'permission-denied' | 'no-camera' | 'camera-error';

/** The scanner fills its parent, and requests camera permission on mount. */
export interface QrScannerProps {
  /** False stops the camera. */
  active: boolean;
  /** Called for every frame that contains a QR code. */
  onScan(text: string): void;
  /** Rendered in place of the camera preview. */
  renderFailure(failure: ScannerFailure): ReactNode;
}

export type PhotoSource = 'camera' | 'library';

export interface Photo {
  base64: string;
  mimeType: string;
  /** In pixels, as displayed. */
  width: number;
  height: number;
}

export type PhotoResult =
  | { status: 'picked'; photo: Photo }
  | { status: 'cancelled' | 'permission-denied' | 'no-camera' | 'unreadable' };

export interface PhotoPicker {
  /** The photo is at most `maxSide` pixels a side, has no location data, and is never HEIC. */
  pickPhoto(source: PhotoSource, maxSide: number): Promise<PhotoResult>;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export type PickFileResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' | 'empty' | 'too-large' | 'unreadable' };

export interface FilePicker {
  /** Offers files of every type. A file over `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickFileResult>;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  open(): Promise<void>;
}

export interface IncomingLinks {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface InAppBrowser {
  open(url: string): Promise<void>;
}

export interface NetworkState {
  /** Reports the current state and each change, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}

/** While active, the screen does not dim or lock. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Splash {
  hide(): void;
}

/** Everything that the app asks of the phone. The entry point hands these to `App`. */
export interface DeviceServices {
  storage: DeviceStorage;
  secrets: Secrets;
  locale: DeviceLocale;
  network: NetworkState;
  pdf: PdfMaker;
  files: FileWriter;
  filePicker: FilePicker;
  DatePicker: ComponentType<DatePickerProps>;
  shareSheet: ShareSheet;
  clipboard: DeviceClipboard;
  QrScanner: ComponentType<QrScannerProps>;
  photos: PhotoPicker;
  systemSettings: SystemSettings;
  incomingLinks: IncomingLinks;
  browser: InAppBrowser;
  keepAwake: KeepAwake;
  splash: Splash;
}
