import type {PushMessage} from 'domain/notifications/message';
import type {EpochMs} from 'domain/time';

export interface PushBehaviour {
  delayMs: number;
  isRefusing: boolean;
}

export interface RecordedPush extends PushMessage {
  id: string;
  userId: string;
  sentAt: EpochMs;
}

/** The reply of `GET /control/push`. */
export interface PushState {
  behaviour: PushBehaviour;
  /** Oldest first. */
  pushes: RecordedPush[];
}
