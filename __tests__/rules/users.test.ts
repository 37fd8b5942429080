import {doc, setDoc, updateDoc} from 'firebase/firestore';

import {isAllowed, setUpRules} from './support/accessRules';

const {describeAccess, getClient, seedDocuments} = setUpRules();
const USER_PATH = 'users/owner';
const NOTIFICATION_PATH = `${USER_PATH}/notifications/notification`;
const NOTIFICATION = {title: 'Stopped producing', displayedAt: null};

function mergePreferences(change) {
  return isAllowed(setDoc(doc(getClient('owner'), USER_PATH), change, {merge: true}));
}

describeAccess({
  path: USER_PATH,
  data: {timezone: 'Europe/London'},
  change: {info: false, minEmailSeverity: null, quietStart: '21:00', quietEnd: '07:00'},
  allowed: {get: ['owner'], create: ['owner'], update: ['owner']},
});
describeAccess({
  path: NOTIFICATION_PATH,
  data: NOTIFICATION,
  change: {displayedAt: 1_800_000_000_000},
  allowed: {get: ['owner'], list: ['owner'], update: ['owner']},
});

it.each([
  {plan: 'paid'},
  {pushToken: 'token'},
  {critical: 'no'},
  {minEmailSeverity: 'urgent'},
  {quietStart: '21:00'},
  {quietStart: '24:00', quietEnd: '07:00'},
  {quietStart: '07:00', quietEnd: '07:00'},
  {timezone: 'x'.repeat(65)},
])('denies the preferences %j', async change => {
  expect(await mergePreferences(change)).toBe(false);
});

it('allows a change beside the token that the server stored, but not to it', async () => {
  await seedDocuments({[USER_PATH]: {pushToken: 'token'}});

  expect(await mergePreferences({warning: false})).toBe(true);
  expect(await mergePreferences({pushToken: 'other'})).toBe(false);
});

it.each([{title: 'Changed'}, {displayedAt: 'now'}])(
  'denies the change %j to a notification',
  async change => {
    await seedDocuments({[NOTIFICATION_PATH]: NOTIFICATION});

    expect(await isAllowed(updateDoc(doc(getClient('owner'), NOTIFICATION_PATH), change))).toBe(false);
  },
);
