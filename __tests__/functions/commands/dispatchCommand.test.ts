import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestServer} from '__tests__/support/testServer';

const BERLIN = {lat: 52.52, lng: 13.4};

async function setUpOrganisation() {
  const {context} = await createTestServer();
  return {context, ...(await createTestOrganisation(context))};
}

it('returns the result of a command to a member with the required role', async () => {
  const {context, manager} = await setUpOrganisation();

  expect(await runCommand(context, manager, 'suggestTimezone', BERLIN)).toEqual({timezone: 'Europe/Berlin'});
});

it('refuses a signed-out caller', async () => {
  const {context, orgId} = await setUpOrganisation();

  await expect(runCommand(context, null, 'suggestTimezone', BERLIN, {orgId})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it.each(['viewer', 'engineer'] as const)("refuses a manager's command to the role %s", async role => {
  const {context, ...members} = await setUpOrganisation();

  await expect(runCommand(context, members[role], 'suggestTimezone', BERLIN)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('refuses a manager of another organisation', async () => {
  const {context, orgId} = await setUpOrganisation();
  const {manager} = await createTestOrganisation(context, 'Other Energy');

  await expect(runCommand(context, manager, 'suggestTimezone', BERLIN, {orgId})).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('refuses a role command without an orgId', async () => {
  const {context, manager} = await setUpOrganisation();

  await expect(runCommand(context, manager, 'suggestTimezone', BERLIN, {orgId: null})).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('checks access before input', async () => {
  const {context, viewer} = await setUpOrganisation();

  await expect(runCommand(context, viewer, 'suggestTimezone', {})).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('names the field of invalid input', async () => {
  const {context, manager} = await setUpOrganisation();

  await expect(runCommand(context, manager, 'suggestTimezone', {...BERLIN, lat: 91})).rejects.toMatchObject({
    code: 'invalid-argument',
    field: 'lat',
    message: 'Enter a latitude between −90 and 90.',
  });
});

it.each(['unknownCommand', 'constructor'])('refuses the undefined command name %s', async name => {
  const {context, manager} = await setUpOrganisation();

  await expect(runCommand(context, manager, name as never, {})).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'Update Fieldwatt to do this.',
  });
});

it.each(['orgId', 'commandId'])('refuses a %s that contains a path separator', async field => {
  const {context, manager} = await setUpOrganisation();

  await expect(
    runCommand(context, manager, 'suggestTimezone', BERLIN, {[field]: 'a/b/c'}),
  ).rejects.toMatchObject({code: 'invalid-argument', field});
});
