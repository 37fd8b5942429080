import type {InputUnit} from 'domain/readings/inputUnits';
import type {Metric, Sample} from 'domain/readings/metrics';
import type {EpochMs} from 'domain/time';

/** With these limits a site's channels always fit one Firestore document. */
export const MAX_MAPPED_CHANNELS = 300;
export const MAX_UNMAPPED_CHANNELS = 300;
export const MAX_CHANNEL_NAME_LENGTH = 160;
export const MAX_CHANNEL_UNIT_LENGTH = 12;

/** One series of numbers that a logger sends, as far as the protocol describes it. */
export interface ChannelDescriptor {
  /** Unique on a site. It includes a stated unit, so that a change of unit cannot pass under an old mapping. */
  id: string;
  name: string;
  /** As the logger states it, which may be a unit that no metric has. */
  unit: string | null;
  /** True when the logger is known to send a value only when it changes. */
  isSentOnChange: boolean;
}

export interface ChannelMapping {
  assetId: string;
  metric: Metric;
  unit: InputUnit;
  isInverted: boolean;
  isSentOnChange: boolean;
}

export interface Channel extends ChannelDescriptor {
  /** The key that last sent it, which identifies its logger. */
  keyId: string;
  /** As sent, before any conversion. */
  latestSample: Sample;
  receivedAt: EpochMs;
  mapping: ChannelMapping | null;
}

export interface ChannelSample extends Sample {
  channel: ChannelDescriptor;
}

export interface ParseError {
  /** The part of the request, such as "Line 3". */
  location: string;
  reason: string;
}

/** A parser stops early once `samples` and `errors` together exceed MAX_READINGS_PER_REQUEST. */
export interface ParsedSamples {
  samples: ChannelSample[];
  errors: ParseError[];
}
