import type {LocalFile} from './files';

/** A temporary file, which the system may delete at any time. */
export interface CapturedMedia extends LocalFile {
  kind: 'photo' | 'video';
  /** Null for a photo. */
  durationSec: number | null;
}

/** Photos are returned resized. Cancelling returns null or an empty list. */
export interface Camera {
  takePhoto(): Promise<CapturedMedia | null>;
  recordVideo(maxDurationSec: number): Promise<CapturedMedia | null>;
  pickFromLibrary(maxCount: number): Promise<CapturedMedia[]>;
}
