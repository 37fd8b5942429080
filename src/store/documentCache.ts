import type {EpochMs} from 'domain/time';
import type {KeyValueStorage} from 'src/device/storage';

export interface Identified {
  id: string;
}

export interface Cached<Data> {
  data: Data;
  /** When the server last confirmed `data`. */
  updatedAt: EpochMs;
}

/**
 * The last server state of one user in one organisation. Each document has its own storage key and a
 * list holds only ids, so a live update rewrites one document, not its list.
 */
export class DocumentCache {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    orgId: string,
  ) {
    this.prefix = `cache/${userId}/${orgId}/`;
  }

  readDocument<Document>(collection: string, id: string): Cached<Document> | undefined {
    return this.readJson(`documents/${collection}/${id}`);
  }

  /** Null removes the document. */
  writeDocument(collection: string, id: string, data: object | null, updatedAt: EpochMs): void {
    if (data === null) {
      this.storage.remove(`${this.prefix}documents/${collection}/${id}`);
    } else {
      this.writeJson(`documents/${collection}/${id}`, {data, updatedAt});
    }
  }

  readList<Document>(collection: string, listKey: string): Cached<Document[]> | undefined {
    const ids = this.readJson<string[]>(`lists/${collection}/${listKey}`);
    const updatedAt = this.readJson<EpochMs>(`listTimes/${collection}/${listKey}`);
    if (ids === undefined || updatedAt === undefined) {
      return undefined;
    }
    return {data: ids.flatMap(id => this.readDocument<Document>(collection, id)?.data ?? []), updatedAt};
  }

  /** Skips the documents that are identical to one in `previousDocuments`, the list as last written. */
  writeList(
    collection: string,
    listKey: string,
    {data: documents, updatedAt}: Cached<Identified[]>,
    previousDocuments?: Identified[],
  ): void {
    const unchangedDocuments = new Set(previousDocuments);
    for (const document of documents) {
      if (!unchangedDocuments.has(document)) {
        this.writeDocument(collection, document.id, document, updatedAt);
      }
    }
    const hasSameIds =
      previousDocuments?.length === documents.length &&
      documents.every(({id}, index) => id === previousDocuments[index].id);
    if (!hasSameIds) {
      this.writeJson(
        `lists/${collection}/${listKey}`,
        documents.map(({id}) => id),
      );
    }
    this.writeJson(`listTimes/${collection}/${listKey}`, updatedAt);
  }

  clear(): void {
    for (const key of this.storage.getAllKeys()) {
      if (key.startsWith(this.prefix)) {
        this.storage.remove(key);
      }
    }
  }

  private readJson<Value>(key: string): Value | undefined {
    const json = this.storage.getString(this.prefix + key);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  private writeJson(key: string, value: unknown): void {
    this.storage.set(this.prefix + key, JSON.stringify(value));
  }
}
