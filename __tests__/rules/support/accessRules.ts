/* eslint-disable jest/no-export -- This module declares tests on behalf of the files that import it. */
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import {getTestEnvironment} from '__tests__/support/emulators';

export const ORG_ID = 'org';
export const ORG_PATH = `organisations/${ORG_ID}`;

/**
 * Each signed-in actor's user id is its name. `outsider` manages another organisation. `owner` is an engineer
 * to whom a test's document belongs, so the three roles are other users of the same organisation.
 */
const ACTORS = ['signedOut', 'outsider', 'viewer', 'engineer', 'manager', 'owner'] as const;
export type Actor = (typeof ACTORS)[number];
export const MEMBERS: Actor[] = ['viewer', 'engineer', 'manager', 'owner'];
export const FIELD_MEMBERS: Actor[] = ['engineer', 'manager', 'owner'];

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

/** Documents by path. */
type Documents = Record<string, DocumentData>;

export interface AccessCase {
  /** The path of one document of the collection. */
  path: string;
  /** The stored document, and what `create` writes. */
  data?: DocumentData;
  /** What `update` writes. */
  change?: DocumentData;
  listConstraints?: QueryConstraint[];
  /** Other documents that the rule reads. */
  documents?: Documents;
  /** An operation that is left out is denied to everyone. */
  allowed: Partial<Record<Operation, Actor[]>>;
}

function buildMember(orgId: string, userId: Actor, role: string): Documents {
  const member = {id: userId, orgId, userId, role, displayName: userId, tourDone: false};
  return {[`organisations/${orgId}/members/${userId}`]: member};
}

const MEMBER_DOCUMENTS = {
  ...buildMember('other-org', 'outsider', 'manager'),
  ...buildMember(ORG_ID, 'viewer', 'viewer'),
  ...buildMember(ORG_ID, 'engineer', 'engineer'),
  ...buildMember(ORG_ID, 'manager', 'manager'),
  ...buildMember(ORG_ID, 'owner', 'engineer'),
};

/** Resolves to false when the rules deny `request`; any other failure is thrown. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Call it once, at the top of a test file. Each test starts with only the actors' member documents. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const clients = new Map<Actor, Firestore>();

  /** Writes past the rules. Null deletes a document. */
  async function seedDocuments(documents: Record<string, DocumentData | null>) {
    await environment.withSecurityRulesDisabled(async context => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [documentPath, data] of Object.entries(documents)) {
        if (data === null) {
          batch.delete(firestore.doc(documentPath));
        } else {
          batch.set(firestore.doc(documentPath), data);
        }
      }
      await batch.commit();
    });
  }

  function getClient(actor: Actor) {
    if (!clients.has(actor)) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      clients.set(actor, context.firestore() as unknown as Firestore);
    }
    return clients.get(actor);
  }

  /** Declares a test for each operation, which tries it as every actor. */
  function describeAccess({
    path: documentPath,
    data = {name: 'Stored'},
    change = {name: 'Changed'},
    listConstraints = [],
    documents = {},
    allowed,
  }: AccessCase) {
    const requests: Record<Operation, (client: Firestore) => Promise<unknown>> = {
      get: client => getDocFromServer(doc(client, documentPath)),
      list: client =>
        getDocsFromServer(query(collection(client, path.posix.dirname(documentPath)), ...listConstraints)),
      create: client => setDoc(doc(client, documentPath), data),
      update: client => updateDoc(doc(client, documentPath), change),
      delete: client => deleteDoc(doc(client, documentPath)),
    };

    describe(`/${documentPath}`, () => {
      it.each(OPERATIONS.map(operation => [operation, allowed[operation]?.join(', ') ?? 'nobody'] as const))(
        'allows %s to %s',
        async operation => {
          const initialDocuments = {...documents, [documentPath]: operation === 'create' ? null : data};
          const allowedActors: Actor[] = [];
          await seedDocuments(initialDocuments);
          for (const actor of ACTORS) {
            if (await isAllowed(requests[operation](getClient(actor)))) {
              allowedActors.push(actor);
              await seedDocuments(initialDocuments);
            }
          }

          expect(allowedActors).toEqual(ACTORS.filter(actor => allowed[operation]?.includes(actor)));
        },
      );
    });
  }

  beforeAll(async () => {
    getTestEnvironment();
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
  });
  beforeEach(() => seedDocuments(MEMBER_DOCUMENTS));
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {describeAccess, getClient, seedDocuments};
}
