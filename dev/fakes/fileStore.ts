export type Bytes = Uint8Array<ArrayBuffer>;

/** Where the fake file system keeps its bytes. Every URI starts with `rootUri`. */
export interface FileStore {
  rootUri: string;
  read(uri: string): Promise<Bytes | null>;
  write(uri: string, bytes: Bytes): Promise<void>;
  /** Removes a file or a directory tree. */
  remove(uri: string): Promise<void>;
}

export function createMemoryFileStore(rootUri = 'file:///device'): FileStore {
  const files = new Map<string, Bytes>();
  return {
    rootUri,
    read: async uri => files.get(uri) ?? null,
    write: async (uri, bytes) => void files.set(uri, bytes),
    async remove(uri) {
      const directoryPrefix = uri.endsWith('/') ? uri : `${uri}/`;
      for (const fileUri of files.keys()) {
        if (fileUri === uri || fileUri.startsWith(directoryPrefix)) {
          files.delete(fileUri);
        }
      }
    },
  };
}

export function decodeBase64(content: string): Bytes {
  return Uint8Array.from(atob(content), character => character.charCodeAt(0));
}
