import type {FakeDevice} from 'dev/fakes';
import type {Backend} from 'src/networking/backend';

/** What phone.html offers, as `window.previewPhone`, to the panel and to browser scripts. */
export interface PreviewPhone {
  device: FakeDevice;
  backend: Backend;
  signIn(login: {email: string; password: string}): Promise<void>;
  setAuthReachable(isReachable: boolean): void;
  /** Moves the phone's clock to the server's time now, ahead of the next poll. */
  synchronizeClock(): Promise<void>;
}

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}

/** Dispatched on the top window each time that phone.html has started the app. */
export const PHONE_READY_EVENT = 'phoneready';
