import type {Role} from 'domain/members/types';

import {resetAppServer} from './appServer';
import {runCommand} from './commands';
import {pressButton, pressTab} from './interactions';
import {createTestOrganisation} from './organisations';
import {renderApp} from './renderApp';
import {createTestAsset, createTestSite} from './sites';

/** Creates a site whose asset, Roof, has firmware 1.2. */
export async function setUpNotebookSite() {
  const server = await resetAppServer();
  const members = await createTestOrganisation(server.context);
  const site = await createTestSite(server.context, members.orgId);
  const asset = await createTestAsset(server.context, site, {name: 'Roof', firmware: '1.2'});
  return {
    ...members,
    server,
    site,
    asset,
    openApp: (role: Role) => renderApp(server, {user: members[role], device: {position: site}}),
    editAsManager(edit: object) {
      const defaults = {assetId: asset.id, noteId: null, baseBody: '', editedAt: server.clock.now()};
      return runCommand(server.context, members.manager, 'editNotebook', {...defaults, ...edit});
    },
  };
}

/** Goes from Portfolio to the Notebook tab. */
export async function openNotebook() {
  await pressButton(/^Test Site/);
  await pressButton(/^Roof,/);
  await pressTab('Notebook');
}
