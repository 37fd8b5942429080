import {createCipheriv, createHash} from 'node:crypto';

/** A deterministic generator: the key stream of AES in counter mode, keyed by the seed. */
export class Random {
  private readonly cipher;

  constructor(seed: string) {
    const key = createHash('sha256').update(seed).digest();
    this.cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  getBytes(byteCount: number): Buffer {
    return this.cipher.update(Buffer.alloc(byteCount));
  }

  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    return min + (this.getBytes(6).readUIntLE(0, 6) % (max - min + 1));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({item, rank: this.getInteger(0, 2 ** 32)}))
      .sort((a, b) => a.rank - b.rank)
      .map(({item}) => item);
  }
}
