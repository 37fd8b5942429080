import {screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {runCommand} from '__tests__/support/commands';
import {pressButton} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';

/** Signs a manager in to an organisation whose one site has `assets`, and opens that site. */
export async function openTestSite({assets = [], device = {}} = {}) {
  const server = await resetAppServer();
  const {context} = server;
  const {orgId, manager} = await createTestOrganisation(context);
  const site = await createTestSite(context, orgId);
  await Promise.all(assets.map(asset => createTestAsset(context, site, asset)));
  const app = await renderApp(server, {user: manager, device});
  await pressButton(/Test Site/);
  await screen.findByRole('button', {name: 'Add asset'});
  return {
    app,
    server,
    site,
    manager,
    runAsManager: (name, input) => runCommand(context, manager, name, input),
    readSite: async () => (await getSiteCollection(context.firestore, orgId).doc(site.id).get()).data(),
    listAssets: async () =>
      (await getAssetCollection(context.firestore, orgId).get()).docs.map(asset => asset.data()),
  };
}

/** Lets the next call of the command `name` reach the server, and fails it before the app reads the reply. */
export function dropNextReply(name: string) {
  const originalFetch = globalThis.fetch;
  let hasDroppedReply = false;
  globalThis.fetch = async (url, init) => {
    const response = await originalFetch(url, init);
    if (!hasDroppedReply && String(init?.body).includes(`"name":"${name}"`)) {
      hasDroppedReply = true;
      throw new TypeError('Network request failed');
    }
    return response;
  };
  registerCleanup(() => {
    globalThis.fetch = originalFetch;
  });
}
