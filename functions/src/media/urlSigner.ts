import {createHmac, timingSafeEqual} from 'node:crypto';

import {MINUTE_MS, type EpochMs} from 'domain/time';

const MIN_URL_LIFETIME_MS = 15 * MINUTE_MS;
/** Expiry times are rounded up to this step, so that a repeated URL hits the phone's image cache. */
const EXPIRY_STEP_MS = 5 * MINUTE_MS;

export class MediaUrlSigner {
  constructor(
    private readonly functionsUrl: string,
    private readonly secret: string,
    private readonly clock: {now(): EpochMs},
  ) {}

  createUrl(key: string): string {
    const expires = Math.ceil((this.clock.now() + MIN_URL_LIFETIME_MS) / EXPIRY_STEP_MS) * EXPIRY_STEP_MS;
    const signature = this.computeSignature(key, expires).toString('hex');
    return `${this.functionsUrl}/media/files/${key}?expires=${expires}&signature=${signature}`;
  }

  isValid(key: string, expires: EpochMs, signature: string): boolean {
    const expectedBytes = this.computeSignature(key, expires);
    const actualBytes = Buffer.from(signature, 'hex');
    return (
      expires > this.clock.now() &&
      actualBytes.length === expectedBytes.length &&
      timingSafeEqual(actualBytes, expectedBytes)
    );
  }

  private computeSignature(key: string, expires: EpochMs): Buffer {
    return createHmac('sha256', this.secret).update(`${key}\n${expires}`).digest();
  }
}
