import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { HOST, PORTS } from '../../../dev/environment.js';
import { CONDITION_CASES } from './conditionCases.js';
import { STORED_DOCUMENTS } from './documents.js';
import { MATRIX_CASES } from './matrixCases.js';

setLogLevel('silent');

export const RULES_SOURCE = readFileSync('firestore.rules', 'utf8');
export const CASES = [...MATRIX_CASES, ...CONDITION_CASES];

const OPERATIONS = {
  get: (firestore, path) => getDoc(doc(firestore, path)),
  list: (firestore, path, filter) =>
    getDocs(query(collection(firestore, path), ...(filter ? [where(filter[0], '==', filter[1])] : []))),
  create: (firestore, path, data) => setDoc(doc(firestore, path), data),
  update: (firestore, path, data) => updateDoc(doc(firestore, path), data),
  delete: (firestore, path) => deleteDoc(doc(firestore, path)),
};

export const getCollectionName = ({ path }) => path.split('/').findLast((segment, index) => index % 2 === 0);

export const isWrite = ({ operation }) => operation !== 'get' && operation !== 'list';

const describeCase = ({ actor, operation, path, variant, isAllowed }) =>
  `${actor} must ${isAllowed ? '' : 'not '}${operation} ${path} ${JSON.stringify(variant ?? {}).slice(0, 80)}`;

// The emulator's token that bypasses the rules.
const ADMIN_TOKEN = 'owner';

// The Lite SDK sends plain requests; the emulator occasionally corrupts a gRPC Listen stream.
function createClient(projectId, mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, { mockUserToken });
  return firestore;
}

/** Loads `rules` into a new emulator project that holds STORED_DOCUMENTS. */
export async function createRulesHarness(rules) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  await initializeTestEnvironment({ projectId, firestore: { rules, host: HOST, port: PORTS.firestore } });
  const clients = { signedOut: createClient(projectId), admin: createClient(projectId, ADMIN_TOKEN) };

  /** Writes `documents` with the rules disabled; an undefined value deletes its path. */
  function storeDocuments(documents) {
    const batch = writeBatch(clients.admin);
    for (const [path, data] of Object.entries(documents)) {
      if (data) batch.set(doc(clients.admin, path), data);
      else batch.delete(doc(clients.admin, path));
    }
    return batch.commit();
  }

  async function isRequestAllowed({ actor, operation, path, data }) {
    clients[actor] ??= createClient(projectId, { sub: actor });
    try {
      await OPERATIONS[operation](clients[actor], path, data);
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
    if (isWrite({ operation })) await storeDocuments({ [path]: STORED_DOCUMENTS[path] });
    return true;
  }

  await storeDocuments(STORED_DOCUMENTS);
  return {
    storeDocuments,
    close: () => Promise.all(Object.values(clients).map(({ app }) => deleteApp(app))),
    /** Describes the first of `cases` whose outcome is not the expected one, or returns null. */
    async findViolation(cases) {
      for (const accessCase of cases) {
        if ((await isRequestAllowed(accessCase)) !== accessCase.isAllowed) return describeCase(accessCase);
      }
      return null;
    },
  };
}
