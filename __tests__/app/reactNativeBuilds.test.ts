/**
 * The other tests load Firestore's Node build, which uses gRPC. This one loads the phone's, which uses XHR.
 *
 * @jest-environment-options {"customExportConditions": ["node", "require", "react-native", "firestore-xhr"]}
 */
import {doc, onSnapshot, updateDoc} from 'firebase/firestore';
import XMLHttpRequest from 'xhr2';

import {resetAppServer} from '__tests__/support/appServer';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestClient} from '__tests__/support/testClient';
import {waitUntil} from 'dev/waitUntil';

/** Firestore passes an empty body to its GET requests, and xhr2 logs a warning for each. */
class QuietXmlHttpRequest extends XMLHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
}

Object.assign(globalThis, {XMLHttpRequest: QuietXmlHttpRequest});

it("writes and follows a document with Firestore's React Native build", async () => {
  const server = await resetAppServer();
  const {orgId, viewer} = await createTestOrganisation(server.context);
  const {backend} = await createTestClient(server, {user: viewer});
  const memberRef = doc(backend.firestore, 'organisations', orgId, 'members', viewer.userId);
  const displayNames: string[] = [];
  const unsubscribe = onSnapshot(memberRef, snapshot => displayNames.push(snapshot.get('displayName')));
  await waitUntil(() => displayNames.length > 0);

  await updateDoc(memberRef, {displayName: 'Renamed'});
  await waitUntil(() => displayNames.length > 1);
  unsubscribe();

  expect(require.resolve('@firebase/firestore')).toMatch(/\.rn\.js$/);
  expect(displayNames).toEqual([viewer.displayName, 'Renamed']);
});
