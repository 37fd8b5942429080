import {doc, setDoc, updateDoc, writeBatch} from 'firebase/firestore';

import {buildTestSite} from '__tests__/support/sites';
import {buildTestVisit} from '__tests__/support/visits';
import {DAY_MS, MINUTE_MS} from 'domain/time';

import {isAllowed, MEMBERS, ORG_ID, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess, getClient, seedDocuments} = setUpRules();

const VISIT_PATH = `${ORG_PATH}/visits/visit`;
const visit = buildTestVisit(
  buildTestSite({orgId: ORG_ID}),
  {userId: 'owner', displayName: 'Sam'},
  {id: 'visit'},
);
const {checkInAt, plannedEndAt} = visit;
const checkOut = {ts: checkInAt + MINUTE_MS, reason: 'manual'};
const summary = {assetIds: ['roof'], assetNames: ['Roof'], workDone: 'Cleaned', summarySavedAt: checkInAt};
const point = {id: 'point', visitId: 'visit', ts: checkInAt + MINUTE_MS, lat: 52.5, lng: 13.4, accuracyM: 8};
const POINT_PATH = `${VISIT_PATH}/routePoints/point`;

const getOwnerRef = (path: string) => doc(getClient('owner'), path);

async function isUpdateAllowed(change, storedChange = {}) {
  await seedDocuments({[VISIT_PATH]: {...visit, ...storedChange}});
  return isAllowed(updateDoc(getOwnerRef(VISIT_PATH), change));
}

describeAccess({
  path: VISIT_PATH,
  data: visit,
  change: {reportedCheckOut: checkOut},
  allowed: {get: MEMBERS, list: MEMBERS, create: ['owner'], update: ['owner']},
});

// The update is an identical replay.
describeAccess({
  path: POINT_PATH,
  data: point,
  change: point,
  documents: {[VISIT_PATH]: visit},
  allowed: {get: ['manager', 'owner'], list: ['manager', 'owner'], create: ['owner'], update: ['owner']},
});

describe('a new visit', () => {
  it('is refused from a viewer, also as their own', async () => {
    expect(await isAllowed(setDoc(doc(getClient('viewer'), VISIT_PATH), {...visit, userId: 'viewer'}))).toBe(
      false,
    );
  });

  it('may arrive with its check-out and the fix of its check-in', async () => {
    const batch = writeBatch(getClient('owner'))
      .set(getOwnerRef(VISIT_PATH), {...visit, reportedCheckOut: checkOut})
      .set(getOwnerRef(`${VISIT_PATH}/routePoints/check-in`), {
        ...point,
        id: 'check-in',
        ts: checkInAt - 1000,
      });

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it.each([
    {verification: {isVerified: true, isPositionConfirmed: true}},
    {state: 'completed'},
    {reviewDueAt: null},
    {extraField: null},
    {id: 'other'},
    {orgId: 'other-org'},
    {siteId: '../sites'},
    {siteName: 'x'.repeat(161)},
    {checkInMethod: 'guess'},
    {checkInAt: 'today'},
    {isTracked: false},
    {geofence: {lat: 91, lng: 0, radiusM: 150}},
    {plannedEndAt: checkInAt},
    {plannedEndAt: checkInAt + DAY_MS + 1},
  ])('is refused with %j', async change => {
    expect(await isAllowed(setDoc(getOwnerRef(VISIT_PATH), {...visit, ...change}))).toBe(false);
  });

  it('is refused without one of its fields', async () => {
    const {verification, ...incompleteVisit} = visit;

    expect(await isAllowed(setDoc(getOwnerRef(VISIT_PATH), incompleteVisit))).toBe(false);
  });
});

describe('an update by the owner', () => {
  it.each([{plannedEndAt: plannedEndAt + MINUTE_MS}, {lastFixAt: checkInAt + MINUTE_MS}, summary])(
    'may set %j',
    async change => {
      expect(await isUpdateAllowed(change)).toBe(true);
    },
  );

  it.each([
    {checkInAt: checkInAt - MINUTE_MS},
    {checkInMethod: 'proximity'},
    {scannedQrCode: 'fieldwatt:other'},
    {siteId: 'other'},
    {userId: 'engineer'},
    {alertId: 'alert'},
    {verification: {isVerified: true, isPositionConfirmed: true}},
    {state: 'completed'},
    {receivedAt: checkInAt},
    {reviewDueAt: null},
    {plannedEndAt: plannedEndAt - MINUTE_MS},
    {lastFixAt: plannedEndAt + DAY_MS},
    {reportedCheckOut: {...checkOut, reason: 'tired'}},
    {reportedCheckOut: {...checkOut, ts: checkInAt - 1}},
    {...summary, assetNames: []},
    {...summary, assetIds: 'roof'},
  ])('may not set %j', async change => {
    expect(await isUpdateAllowed(change)).toBe(false);
  });

  it.each([
    {character: 'x', length: 20_000, isExpectedAllowed: true},
    {character: 'é', length: 20_000, isExpectedAllowed: true},
    {character: 'x', length: 20_001, isExpectedAllowed: false},
  ])('with $length times $character of work done is allowed: $isExpectedAllowed', async testCase => {
    const workDone = testCase.character.repeat(testCase.length);

    expect(await isUpdateAllowed({...summary, workDone})).toBe(testCase.isExpectedAllowed);
  });

  it('may bring a check-out after the server has found the visit overdue', async () => {
    expect(await isUpdateAllowed({reportedCheckOut: checkOut}, {state: 'overdue'})).toBe(true);
  });

  it('may repeat the check-out', async () => {
    expect(await isUpdateAllowed({reportedCheckOut: checkOut}, {reportedCheckOut: checkOut})).toBe(true);
  });

  it('may not change the check-out', async () => {
    const laterCheckOut = {...checkOut, ts: plannedEndAt};

    expect(await isUpdateAllowed({reportedCheckOut: laterCheckOut}, {reportedCheckOut: checkOut})).toBe(
      false,
    );
  });
});

describe('a route point', () => {
  it('cannot be moved', async () => {
    await seedDocuments({[VISIT_PATH]: visit, [POINT_PATH]: point});

    expect(await isAllowed(setDoc(getOwnerRef(POINT_PATH), {...point, lat: 52.6}))).toBe(false);
  });

  it.each([
    {ts: checkInAt - 1},
    {ts: plannedEndAt + DAY_MS},
    {lng: 181},
    {accuracyM: '8'},
    {visitId: 'other'},
    {speed: 1},
  ])('is refused with %j', async change => {
    await seedDocuments({[VISIT_PATH]: visit});

    expect(await isAllowed(setDoc(getOwnerRef(POINT_PATH), {...point, ...change}))).toBe(false);
  });

  it('is accepted in a batch of 200', async () => {
    await seedDocuments({[VISIT_PATH]: visit});
    const batch = writeBatch(getClient('owner')).update(getOwnerRef(VISIT_PATH), {lastFixAt: point.ts});
    for (let index = 0; index < 200; index++) {
      batch.set(getOwnerRef(`${VISIT_PATH}/routePoints/${index}`), {...point, id: String(index)});
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});
