import type { View } from 'react-native';

export type Unsubscribe = () => void;

/** Receives the transferred fraction of a file, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** One secret in the platform keystore. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** Each `setMany` and `removeMany` call is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface LocalFile {
  path: string;
  name: string;
  mimeType: string;
}

export interface FileEntry {
  path: string;
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress?: ProgressListener;
}

/**
 * Paths are absolute and have no `file://` scheme. They change when iOS updates
 * the app, so they are never persisted. Every write creates the parent
 * directory and replaces an existing target.
 */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Returns the URI with which an `Image` shows the file. */
  getUri(path: string): Promise<string>;
  /** Lists the files directly in `directory`; none when it is absent. */
  listFiles(directory: string): Promise<FileEntry[]>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a whole directory. An absent `path` is no error. */
  removePath(path: string): Promise<void>;
  appendToForm(form: FormData, field: string, file: LocalFile): Promise<void>;
  /**
   * Resolves with the HTTP status code. `path` is written, whole, only for
   * status 200. Rejects on a network failure or after 15 s without progress.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
}

export interface PickedPhoto {
  /** A temporary file, which the caller moves at once. */
  path: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export interface ImagePicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(limit: number): Promise<PhotoPickResult>;
}

export interface DocumentPicker {
  /** Resolves with a local copy of a CSV or XLSX file; null when cancelled. */
  pickSpreadsheet(): Promise<LocalFile | null>;
}

export interface Permissions {
  /** Resolves with whether the camera may be used. */
  requestCamera(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface NetworkStatus {
  /** Reports whether our server is reachable. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Both methods resolve when the user cancels. */
export interface ShareSheet {
  /** The receiving app sees the file under `file.name`. */
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ViewCapture {
  /** Renders `view` at layout size × pixel ratio; returns the JPEG's path. */
  captureView(view: View): Promise<string>;
}

export interface Clipboard {
  writeText(text: string): void;
}

export interface DeviceLocale {
  /** The ISO 639-1 code of the preferred language. */
  getLanguageCode(): string;
  /** The ISO 4217 code of the region's currency, when known. */
  getCurrencyCode(): string | null;
}

/** All that the app needs from the phone. Each entry point supplies its own. */
export interface DeviceServices {
  keychain: Keychain;
  storage: KeyValueStorage;
  files: FileSystem;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  permissions: Permissions;
  network: NetworkStatus;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  clipboard: Clipboard;
  locale: DeviceLocale;
}
