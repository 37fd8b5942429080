import {collectionGroup, doc, getDoc, getDocs, query, setDoc, updateDoc, where} from 'firebase/firestore';

import {isAllowed, MEMBERS, ORG_ID, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess, getClient, seedDocuments} = setUpRules();
const OWNER_PATH = `${ORG_PATH}/members/owner`;

function listMemberships(actor, userId) {
  return getDocs(query(collectionGroup(getClient(actor), 'members'), where('userId', '==', userId)));
}

describeAccess({path: ORG_PATH, allowed: {get: MEMBERS}});
describeAccess({path: `${ORG_PATH}/invitations/invitation`, allowed: {get: ['manager'], list: ['manager']}});
describeAccess({
  path: OWNER_PATH,
  data: {id: 'owner', orgId: ORG_ID, userId: 'owner', role: 'engineer', displayName: 'Olu', tourDone: false},
  change: {displayName: 'Olu Adeyemi', tourDone: true},
  allowed: {get: MEMBERS, list: MEMBERS, update: ['owner']},
});

it.each([
  {role: 'manager'},
  {userId: 'viewer'},
  {plan: 'paid'},
  {tourDone: 'yes'},
  {displayName: ''},
  {displayName: 'x'.repeat(81)},
])('denies the change %j to the user’s own member document', async change => {
  expect(await isAllowed(updateDoc(doc(getClient('owner'), OWNER_PATH), change))).toBe(false);
});

it('denies a user who adds themselves to an organisation', async () => {
  const memberRef = doc(getClient('outsider'), `${ORG_PATH}/members/outsider`);

  expect(await isAllowed(setDoc(memberRef, {userId: 'outsider', role: 'viewer'}))).toBe(false);
});

it('lists the user’s own memberships across organisations', async () => {
  const memberships = await listMemberships('owner', 'owner');

  expect(memberships.docs.map(({ref}) => ref.path)).toEqual([OWNER_PATH]);
});

it.each(['signedOut', 'outsider', 'manager'])('denies %s the memberships of another user', async actor => {
  expect(await isAllowed(listMemberships(actor, 'owner'))).toBe(false);
});

it('denies a removed member at once', async () => {
  await seedDocuments({[OWNER_PATH]: null});

  expect(await isAllowed(getDoc(doc(getClient('owner'), `${ORG_PATH}/sites/site`)))).toBe(false);
});
