import type {Coordinates} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

export interface LocationFix extends Coordinates {
  ts: EpochMs;
  accuracyM: number;
}
