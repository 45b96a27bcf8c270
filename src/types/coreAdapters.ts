import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactElement } from 'react';

export type Unsubscribe = () => void;

export interface AppConfig {
  apiUrl: string;
  mapboxToken: string | null;
}

/** An AES-256-GCM key. Ciphertext is `nonce ‖ ciphertext ‖ tag`. */
export interface CipherKey {
  encrypt(plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  decrypt(ciphertext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}

export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
}

export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: stores every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Paths are relative to the app's private directory, which moves when iOS updates the app. */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  removeFile(path: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  /** Returns a URI that an image view can load, or null if the file does not exist. */
  findUri(path: string): Promise<string | null>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Sent as the multipart field `file`. */
  bytes: Uint8Array;
}

/** Resolves with the HTTP status, whatever it is. Rejects if there is no response. */
export type UploadFile = (request: UploadRequest) => Promise<number>;

export interface SocketOptions {
  url: string;
  token: string;
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Called once, after a failed connection too. */
  onClose: () => void;
}

export type OpenSocket = (options: SocketOptions) => { close: () => void };

/** Calls `listener` with the current value, then with each change. */
export type WatchBoolean = (listener: (value: boolean) => void) => Unsubscribe;

/** The adapters that the services need. None depends on React Native, so they also run in Node. */
export interface ServiceAdapters {
  deviceName: string;
  cipher: Cipher;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  fileStore: FileStore;
  sendRequest: AxiosAdapter;
  uploadFile: UploadFile;
  openSocket: OpenSocket;
  watchOnline: WatchBoolean;
  watchForeground: WatchBoolean;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
  colorScheme: 'light' | 'dark';
  /** The closed control, for platforms whose picker is a dialog. */
  renderTrigger: (openDialog: () => void) => ReactElement;
}

export interface SystemAdapters {
  playHaptic(kind: 'tap' | 'success' | 'warning'): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(tag: string): Unsubscribe;
  DatePicker: ComponentType<DatePickerProps>;
}

/** `blocked` means that the system will not prompt again; only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
