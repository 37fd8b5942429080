import {signOut} from 'firebase/auth';

import type {StartingState} from 'dev/acceptance/types';
import {NO_MEDIA_FAULTS} from 'dev/control/mediaFaults';
import type {PreviewPhone} from 'dev/preview/previewPhone';
import {waitUntil} from 'dev/waitUntil';
import {startTracking} from 'domain/visits/tracking';
import {DocumentCache} from 'src/store/documentCache';
import {VisitStorage} from 'src/sync/visits/visitStorage';

import type {SectionProps} from '../section';
import type {Check} from './checks';

/** Undoes the failures that the panel's other sections can switch on. */
async function resetFailures({phone, control}: SectionProps): Promise<void> {
  const {connectivity, files, location, permissions} = phone.device;
  connectivity.setOnline(true);
  phone.setAuthReachable(true);
  location.setReporting(true);
  files.state.setState({uploadFailure: null});
  permissions.state.setState({statuses: {camera: 'granted', location: 'granted', notifications: 'granted'}});
  await control.sendRequest('PUT', 'media-faults', NO_MEDIA_FAULTS);
  await control.sendRequest('PATCH', 'push', {isRefusing: false, delayMs: 0});
}

/** The app resumes the visit from this copy when the engineer signs in. */
function storeVisit({device}: PreviewPhone, {visit, fix}: NonNullable<StartingState['checkIn']>): void {
  const storage = new VisitStorage(device.storage, visit.userId);
  const route = fix === null ? [] : [fix];
  const lastQueued = {ts: visit.checkInAt, lastFixAt: visit.lastFixAt, pointCount: route.length};
  storage.writeRouteEnd(visit.id, route);
  storage.write({...startTracking(visit, fix), lastQueued, isSummaryDue: false});
}

/** Puts the server and the phone into the check's starting state. */
export async function setUpCheck(check: Check, props: SectionProps): Promise<StartingState> {
  const {phone, control} = props;
  const {device} = phone;
  await signOut(phone.backend.auth);
  await resetFailures(props);
  const state = await control.createStartingState(check.number, device.clock.getTimezone());
  await phone.synchronizeClock();
  const site = state.sites.at(0);
  if (site) {
    device.location.moveTo({lat: site.lat, lng: site.lng});
  }
  if (state.checkIn) {
    storeVisit(phone, state.checkIn);
  }
  const login = state.logins[check.role];
  await phone.signIn(login);
  if (check.isOffline) {
    const cache = new DocumentCache(device.storage, login.userId, login.orgId);
    await waitUntil(() => cache.readDocument('prefetch', 'revisions'), {description: 'the prefetch'});
    device.connectivity.setOnline(false);
  }
  return state;
}
