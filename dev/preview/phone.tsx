/// <reference types="vite/client" />
import {browserLocalPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {createRoot} from 'react-dom/client';

import {blockRequests} from 'dev/blockRequests';
import {getClockTime} from 'dev/clockState';
import {ControlClient} from 'dev/control/client';
import {createDevBackend} from 'dev/createDevBackend';
import {DEMO_SITES} from 'dev/demo/sites';
import {DEMO_ENGINEER} from 'dev/demo/testLogins';
import type {Endpoints} from 'dev/endpoints';
import {createFakeClock} from 'dev/fakes/clock';
import {App} from 'src/App';

import {createPreviewDevice} from './device';
import {persistInSession} from './persistInSession';
import {PHONE_READY_EVENT} from './previewPhone';
import {SystemBars} from './SystemBars';

declare const PREVIEW_ENDPOINTS: Endpoints;

const CLOCK_POLL_INTERVAL_MS = 500;
/** Kept in session storage, so that a reload is an offline cold start. */
const OFFLINE_KEY = 'preview-offline';

async function startPhone(): Promise<void> {
  const control = new ControlClient(location.origin);
  const [clockState] = await Promise.all([
    control.getClockState(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const clock = createFakeClock(getClockTime(clockState), {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetMin: -new Date(getClockTime(clockState)).getTimezoneOffset(),
  });
  const synchronizeClock = async (): Promise<void> =>
    clock.advanceTo(getClockTime(await control.getClockState()));
  // While the control server is down, the clock stands still.
  setInterval(() => synchronizeClock().catch(() => {}), CLOCK_POLL_INTERVAL_MS);

  const device = createPreviewDevice({
    clock,
    isOnline: sessionStorage.getItem(OFFLINE_KEY) !== 'true',
    position: {lat: DEMO_SITES[0].lat, lng: DEMO_SITES[0].lng},
    singleSignOnEmail: DEMO_ENGINEER.email,
  });
  device.connectivity.subscribe(isOnline => sessionStorage.setItem(OFFLINE_KEY, String(!isOnline)));
  persistInSession('preview-location', device.location.state, ['position', 'accuracyM', 'isReporting']);
  persistInSession('preview-permissions', device.permissions.state, ['statuses', 'promptAnswer']);
  let isAuthReachable = true;
  blockRequests(PREVIEW_ENDPOINTS, {
    isOnline: device.connectivity.isOnline,
    isAuthReachable: () => isAuthReachable,
  });
  const backend = createDevBackend(PREVIEW_ENDPOINTS, browserLocalPersistence);

  createRoot(document.getElementById('app')!).render(
    <>
      <App device={device} backend={backend} />
      <SystemBars device={device} />
    </>,
  );
  window.previewPhone = {
    device,
    backend,
    synchronizeClock,
    async signIn({email, password}) {
      await signInWithEmailAndPassword(backend.auth, email, password);
    },
    setAuthReachable(isReachable) {
      isAuthReachable = isReachable;
    },
  };
  window.top?.dispatchEvent(new Event(PHONE_READY_EVENT));
}

startPhone();
