import type {EpochMs} from 'domain/time';

export interface ReceivedMail {
  id: string;
  receivedAt: EpochMs;
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string;
  /** By lower-case name. */
  headers: Record<string, string>;
  attachments: {filename: string; sizeBytes: number}[];
}
