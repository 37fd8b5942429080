import {createHash} from 'node:crypto';

import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';

import {hashText} from 'functions/src/hashText';

import type {ByteRange, MediaFile, MediaInfo, MediaStore} from './mediaStore';
import type {MediaUrlSigner} from './urlSigner';

/** A document holds at most 1 MiB. */
export const CHUNK_BYTES = 900_000;

/** `mediaFiles/{hash of key}`, with its content in `mediaChunks/{contentHash}-{index}` under it. */
interface Manifest extends MediaInfo {
  key: string;
  contentHash: string;
}

/**
 * Writes the manifest last, so that a file exists only when it is whole. Chunks are named by the hash of
 * the content, and the manifest's commit deletes all others: those of a replaced file or an interrupted `put`.
 */
export class FirestoreMediaStore implements MediaStore {
  constructor(
    private readonly firestore: Firestore,
    private readonly urlSigner: MediaUrlSigner,
  ) {}

  async put(key: string, {contentType, bytes}: MediaFile): Promise<void> {
    const contentHash = createHash('sha256').update(bytes).digest('hex');
    const manifest: Manifest = {key, contentType, sizeBytes: bytes.length, contentHash};
    const chunkRefs = this.listChunkRefs(manifest);
    await Promise.all(
      chunkRefs.map((ref, index) =>
        ref.set({bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)}),
      ),
    );
    await this.firestore.runTransaction(async transaction => {
      const storedChunks = await transaction.get(this.getChunkCollection(key).select());
      const otherChunks = storedChunks.docs.filter(({id}) => !id.startsWith(contentHash));
      if (storedChunks.size - otherChunks.length < chunkRefs.length) {
        throw new Error(`File ${key} was replaced or removed during the write`);
      }
      otherChunks.forEach(({ref}) => transaction.delete(ref));
      transaction.set(this.getManifestRef(key), manifest);
    });
  }

  async getUrl(key: string): Promise<string> {
    return this.urlSigner.createUrl(key);
  }

  async remove(key: string): Promise<void> {
    const manifestRef = this.getManifestRef(key);
    await manifestRef.delete();
    await this.firestore.recursiveDelete(manifestRef);
  }

  async getInfo(key: string): Promise<MediaInfo | null> {
    const manifest = (await this.getManifestRef(key).get()).data();
    return manifest ? {contentType: manifest.contentType, sizeBytes: manifest.sizeBytes} : null;
  }

  async read(key: string, range?: ByteRange): Promise<Buffer | null> {
    const manifest = (await this.getManifestRef(key).get()).data();
    if (manifest === undefined) {
      return null;
    }
    const {start, end} = range ?? {start: 0, end: manifest.sizeBytes};
    const firstIndex = Math.floor(start / CHUNK_BYTES);
    const chunkRefs = this.listChunkRefs(manifest).slice(firstIndex, Math.ceil(end / CHUNK_BYTES));
    const chunks = await Promise.all(chunkRefs.map(ref => ref.get()));
    if (chunks.some(chunk => !chunk.exists)) {
      throw new Error(`File ${key} was replaced or removed during the read`);
    }
    const offset = firstIndex * CHUNK_BYTES;
    return Buffer.concat(chunks.map(chunk => chunk.get('bytes'))).subarray(start - offset, end - offset);
  }

  private getManifestRef(key: string): DocumentReference<Manifest> {
    return this.firestore.collection('mediaFiles').doc(hashText(key)) as DocumentReference<Manifest>;
  }

  private getChunkCollection(key: string): CollectionReference {
    return this.getManifestRef(key).collection('mediaChunks');
  }

  private listChunkRefs({key, contentHash, sizeBytes}: Manifest): DocumentReference[] {
    const chunks = this.getChunkCollection(key);
    return Array.from({length: Math.ceil(sizeBytes / CHUNK_BYTES)}, (_, index) =>
      chunks.doc(`${contentHash}-${index}`),
    );
  }
}
