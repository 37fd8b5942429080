export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  onProgress?: (sentRatio: number) => void;
}

/** `documents` is the app's own and permanent; the system may empty `cache` at any time. */
export type FileLocation = 'documents' | 'cache';

export interface FileSystem {
  /** The URI of `path` in this installation. Store paths, not URIs: an iOS update moves the directories. */
  getUri(location: FileLocation, path: string): string;
  exists(uri: string): Promise<boolean>;
  /** The three writers create missing parent directories and replace an existing file. */
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  write(uri: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** Rejects unless the response status is 200. */
  download(url: string, destinationUri: string): Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  remove(uri: string): Promise<void>;
  /** Sends the file as the raw body of a PUT request. Rejects only when no response arrives. */
  upload(request: UploadRequest): Promise<{status: number; body: string}>;
}

export interface DocumentPicker {
  /** Resolves to a local copy of the chosen CSV file, or to null when the user cancels. */
  pickCsvFile(): Promise<LocalFile | null>;
}
