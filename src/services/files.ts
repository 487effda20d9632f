export type PickedDocument =
  | { outcome: 'picked'; text: string }
  | { outcome: 'cancelled' }
  | { outcome: 'tooLarge' };

/** The user's own files, through the system's dialogs. Failures reject. */
export interface Documents {
  pick(maxBytes: number): Promise<PickedDocument>;
  saveJson(name: string, text: string): Promise<'saved' | 'cancelled'>;
}

/** A private folder for files on their way out of the app. */
export interface ExportFolder {
  /** The address under which other services read or write this file. */
  uriOf(name: string): string;
  /** Resolves with the file's address. */
  writeBase64(name: string, base64: string): Promise<string>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface MediaFile {
  uri: string;
  name: string;
  type: 'image/png' | 'video/mp4';
}

export interface Sharing {
  /** Resolves when the user cancels, too. */
  share(file: MediaFile): Promise<void>;
  /** Asks for permission only now. */
  saveToPhotos(file: MediaFile): Promise<'saved' | 'denied'>;
  openSystemSettings(): Promise<void>;
}
