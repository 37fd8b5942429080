import {commandDefinitions} from 'domain/commands';
import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestServer} from '__tests__/support/testServer';

const MANAGERS = ['manager'];
const FIELD_MEMBERS = ['engineer', ...MANAGERS];
const MEMBERS = ['viewer', ...FIELD_MEMBERS];
const SIGNED_IN_USERS = ['foreignManager', ...MEMBERS];
const EVERYONE = ['signedOut', ...SIGNED_IN_USERS];

/** Who may run each command. It is written out, not derived, so that a wrong definition fails the test. */
const EXPECTED_CALLERS = {
  requestSignInCode: EVERYONE,
  redeemSignInCode: EVERYONE,
  deleteAccount: SIGNED_IN_USERS,
  claimInvitations: SIGNED_IN_USERS,
  registerPushToken: SIGNED_IN_USERS,
  unregisterPushToken: SIGNED_IN_USERS,
  sendTestAlert: MEMBERS,

  inviteMember: MANAGERS,
  resendInvitation: MANAGERS,
  revokeInvitation: MANAGERS,
  changeMemberRole: MANAGERS,
  removeMember: MANAGERS,

  createSite: MANAGERS,
  updateSite: MANAGERS,
  deleteSite: MANAGERS,
  suggestTimezone: MANAGERS,
  listTimezones: MANAGERS,

  createAsset: MANAGERS,
  updateAsset: MANAGERS,
  deleteAsset: MANAGERS,
  editNotebook: FIELD_MEMBERS,

  createReport: MANAGERS,
  createServiceRecord: MANAGERS,
  regenerateReport: MANAGERS,
  deleteReport: MANAGERS,
  saveReportRecipients: MANAGERS,

  createIngestKey: MANAGERS,
  revokeIngestKey: MANAGERS,

  reviewImport: MANAGERS,
  startImport: MANAGERS,
  deleteReadings: MANAGERS,
  exportReadings: MEMBERS,
  mapChannel: MANAGERS,
  unmapChannel: MANAGERS,
  saveMeterReading: FIELD_MEMBERS,
  replaceMeter: FIELD_MEMBERS,
  deleteMeterReading: FIELD_MEMBERS,
  savePublicPage: MANAGERS,

  resetCalibration: MANAGERS,
  saveAlertRule: MANAGERS,
  deleteAlertRule: MANAGERS,
  previewAlertRule: MANAGERS,
  acknowledgeAlert: FIELD_MEMBERS,
  resolveAlert: FIELD_MEMBERS,

  reportTrackingLost: FIELD_MEMBERS,
  replaceSiteQrCode: MANAGERS,
};

/** Access is checked before input, so a permitted caller gets as far as this refusal and changes nothing. */
const INVALID_INPUT = 'not an object';

function getExpectedCode(name, callerName) {
  if (EXPECTED_CALLERS[name]?.includes(callerName)) {
    return 'invalid-argument';
  }
  return callerName === 'signedOut' ? 'unauthenticated' : 'permission-denied';
}

it('has a row for every command, and no other', () => {
  expect(Object.keys(EXPECTED_CALLERS).sort()).toEqual(Object.keys(commandDefinitions).sort());
});

it.each(EVERYONE)('lets %s run exactly the commands in the table', async callerName => {
  const {context} = await createTestServer();
  const {orgId, manager, engineer, viewer} = await createTestOrganisation(context);
  const {manager: foreignManager} = await createTestOrganisation(context, 'Other Energy');
  const caller = {signedOut: null, foreignManager, viewer, engineer, manager}[callerName];
  const actualCodes = {};
  const expectedCodes = {};

  for (const name of Object.keys(commandDefinitions)) {
    actualCodes[name] = await runCommand(context, caller, name, INVALID_INPUT, {orgId}).catch(
      error => error.code,
    );
    expectedCodes[name] = getExpectedCode(name, callerName);
  }

  expect(actualCodes).toEqual(expectedCodes);
});
