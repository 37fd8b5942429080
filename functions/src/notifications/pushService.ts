import type {AlertMessage} from 'domain/notifications/message';
import type {EpochMs} from 'domain/time';

export interface SendResult {
  /** When the user's quiet hours end, if they kept the message from being sent; else null. */
  mutedUntil: EpochMs | null;
}

/** Each method rejects when the service refuses or cannot be reached. */
export interface PushService {
  /** Makes `token` the address of the user's phone. */
  registerToken(userId: string, token: string): Promise<void>;
  /** Removes `token`, unless another phone has registered since. */
  unregisterToken(userId: string, token: string): Promise<void>;
  /** Honours quiet hours, which a critical alert passes. A repeat for one alert shows nothing twice. */
  send(userId: string, alert: AlertMessage): Promise<SendResult>;
  /** Ignores quiet hours. */
  sendTest(userId: string): Promise<void>;
}
