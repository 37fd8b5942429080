import {screen} from '@testing-library/react-native';

import type {FakeDeviceOptions} from 'dev/fakes';
import {waitUntil} from 'dev/waitUntil';
import type {Visit} from 'domain/visits/types';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getVisitCollection} from 'functions/src/visits/collections';

import {resetAppServer} from './appServer';
import {chooseOption, pressButton} from './interactions';
import {createTestOrganisation} from './organisations';
import {renderApp} from './renderApp';
import {createTestAsset, createTestSite} from './sites';

/** Opens the Site screen on the phone of an engineer who stands at the site. */
export async function openSiteAsEngineer({
  startTime,
  device,
}: {startTime?: number; device?: FakeDeviceOptions} = {}) {
  const server = await resetAppServer({startTime});
  const {firestore} = server.context;
  const members = await createTestOrganisation(server.context);
  const site = await createTestSite(server.context, members.orgId);
  const asset = await createTestAsset(server.context, site);
  const position = {lat: site.lat, lng: site.lng};
  const app = await renderApp(server, {user: members.engineer, device: {position, ...device}});
  await pressButton(/^Test Site/);
  await screen.findByText(asset.name);

  const listVisits = async () =>
    (await getVisitCollection(firestore, site.orgId).get()).docs.map(doc => doc.data());
  return {
    ...members,
    server,
    app,
    site,
    asset,
    listVisits,
    listAlerts: async () =>
      (await getAlertCollection(firestore, site.orgId).get()).docs.map(doc => doc.data()),
    /** Call it before advancing the clock: a minute's advance times out the queue's attempt in flight. */
    waitUntilSent: () =>
      waitUntil(() => !app.device.storage.getAllKeys().some(key => key.includes('/items/'))),
    /** Resolves to the stored visit once `isExpected` accepts it. */
    waitForVisit(isExpected: (visit: Visit) => boolean) {
      return waitUntil(async () => (await listVisits()).find(isExpected));
    },
  };
}

/** Goes from the Site screen to the Active screen. */
export async function startVisit(method: 'Proximity' | 'None' = 'Proximity') {
  await pressButton('Start visit');
  await chooseOption(method);
  await pressButton(method === 'Proximity' ? 'Check in' : 'Start unverified visit');
  await screen.findByRole('heading', {name: 'Visit in progress'});
}

/** Goes from the Active screen to the Summary. */
export async function checkOut() {
  await pressButton('Check out');
  await pressButton('Check out now');
  await screen.findByRole('heading', {name: 'Visit summary'});
}
