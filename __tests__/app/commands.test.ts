import {resetAppServer} from '__tests__/support/appServer';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestClient} from '__tests__/support/testClient';
import type {Role} from 'domain/members/types';
import {sendCommand} from 'src/networking/commands';

async function setUpClient(role: Role) {
  const server = await resetAppServer();
  const {orgId, ...members} = await createTestOrganisation(server.context);
  const client = await createTestClient(server, {user: members[role]});
  const suggestTimezone = (lat: number) =>
    sendCommand(client.backend, {
      name: 'suggestTimezone',
      commandId: 'command-1',
      orgId,
      input: {lat, lng: 13.4},
    });
  return {client, suggestTimezone};
}

it('returns the result of a command from the callable function', async () => {
  const {suggestTimezone} = await setUpClient('manager');

  expect(await suggestTimezone(52.52)).toEqual({timezone: 'Europe/Berlin'});
});

it("carries a refusal's message and field to the app", async () => {
  const {suggestTimezone} = await setUpClient('manager');

  await expect(suggestTimezone(91)).rejects.toMatchObject({
    message: 'Enter a latitude between −90 and 90.',
    field: 'lat',
  });
});

it('restores the session from secure storage after a restart', async () => {
  const {client, suggestTimezone} = await setUpClient('manager');

  await client.restartBackend();
  await client.backend.auth.authStateReady();

  expect(await suggestTimezone(52.52)).toEqual({timezone: 'Europe/Berlin'});
});
