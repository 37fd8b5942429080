import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {NO_MEDIA_FAULTS, type MediaFaults} from 'dev/control/mediaFaults';
import {readJsonFile, writeJsonFile} from 'dev/jsonFile';
import type {ServerContext} from 'functions/src/context';
import {hashText} from 'functions/src/hashText';
import type {ByteRange, MediaFile, MediaInfo, MediaStore} from 'functions/src/media/mediaStore';
import type {MediaUrlSigner} from 'functions/src/media/urlSigner';

/** Keeps each file on disk, after a line with its content type. The faults are shared between processes. */
export class DiskMediaStore implements MediaStore {
  private readonly faultsPath: string;

  constructor(
    private readonly directory: string,
    private readonly urlSigner: MediaUrlSigner,
  ) {
    this.faultsPath = path.join(directory, 'faults.json');
  }

  getFaults(): MediaFaults {
    return readJsonFile<MediaFaults>(this.faultsPath) ?? NO_MEDIA_FAULTS;
  }

  setFaults(faults: Partial<MediaFaults>): void {
    writeJsonFile(this.faultsPath, {...NO_MEDIA_FAULTS, ...faults});
  }

  async put(key: string, {contentType, bytes}: MediaFile): Promise<void> {
    await this.applyFaults();
    const temporaryPath = path.join(this.directory, randomUUID());
    await mkdir(this.directory, {recursive: true});
    await writeFile(temporaryPath, [`${contentType}\n`, bytes]);
    await rename(temporaryPath, this.getPath(key));
  }

  async getUrl(key: string): Promise<string> {
    return this.urlSigner.createUrl(key);
  }

  async remove(key: string): Promise<void> {
    await this.applyFaults();
    await rm(this.getPath(key), {force: true});
  }

  async getInfo(key: string): Promise<MediaInfo | null> {
    const file = await this.readMediaFile(key);
    return file && {contentType: file.contentType, sizeBytes: file.bytes.length};
  }

  async read(key: string, range?: ByteRange): Promise<Buffer | null> {
    return (await this.readMediaFile(key))?.bytes.subarray(range?.start, range?.end) ?? null;
  }

  private async readMediaFile(key: string): Promise<MediaFile | null> {
    await this.applyFaults();
    if (!existsSync(this.getPath(key))) {
      return null;
    }
    const content = await readFile(this.getPath(key));
    const lineEnd = content.indexOf('\n');
    return {contentType: content.toString('utf8', 0, lineEnd), bytes: content.subarray(lineEnd + 1)};
  }

  private async applyFaults(): Promise<void> {
    const {isFailing, delayMs} = this.getFaults();
    await sleep(delayMs);
    if (isFailing) {
      throw new Error('DiskMediaStore refused the call because isFailing is true');
    }
  }

  private getPath(key: string): string {
    return path.join(this.directory, hashText(key));
  }
}

/** `context` must come from `createDevContext`. */
export function getDiskMediaStore(context: ServerContext): DiskMediaStore {
  return context.mediaStore as DiskMediaStore;
}
