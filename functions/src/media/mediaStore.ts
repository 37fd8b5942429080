export interface MediaFile {
  contentType: string;
  bytes: Buffer;
}

export interface MediaInfo {
  contentType: string;
  sizeBytes: number;
}

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key; domain/media/keys.ts gives the form of a key. */
export interface MediaStore {
  /** Replaces any file under `key`. A reader never gets a part of a file, or a mix of two. */
  put(key: string, file: MediaFile): Promise<void>;
  /** Returns a short-lived address at which the file is served without a sign-in. */
  getUrl(key: string): Promise<string>;
  /** Does nothing when there is no such file. */
  remove(key: string): Promise<void>;
  /** Returns null when there is no such file. */
  getInfo(key: string): Promise<MediaInfo | null>;
  /** Returns the file or `range` of it, which must lie within the file; null when there is no such file. */
  read(key: string, range?: ByteRange): Promise<Buffer | null>;
}
