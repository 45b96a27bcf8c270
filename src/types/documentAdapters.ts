import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PickedFile {
  name: string;
  /** Known before the content is read. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface DocumentAdapters {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet. It also resolves if the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Returns a PNG. On Android the view needs `collapsable={false}`. */
  captureView(ref: RefObject<View | null>): Promise<Uint8Array>;
  /** Opens the system print dialog. It also resolves if the user cancels. */
  printHtml(html: string): Promise<void>;
}
