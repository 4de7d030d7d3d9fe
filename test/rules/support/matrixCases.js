// Every collection × operation × actor. An operation that a row does not list is denied to everyone.
import { serverTimestamp } from 'firebase/firestore/lite';
import {
  createMessage,
  POINT,
  READ_STATE,
  SERVER_ONLY_COLLECTIONS,
  STORED_DOCUMENTS,
  WALK_EVENT,
} from './documents.js';

const OWNER = ['owner'];
const PROVIDER = ['provider'];
const PARTIES = ['owner', 'provider'];
const SIGNED_IN = ['stranger', 'owner', 'provider', 'verifier'];
const ACTORS = ['signedOut', ...SIGNED_IN];
const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

const createRecordRow = (collectionName, record) => ({
  path: `walkSessions/active/${collectionName}/00000000`,
  newId: '00000001',
  createData: () => record,
  changes: { receivedAt: serverTimestamp() },
  allowed: { get: PARTIES, list: PARTIES, create: PROVIDER, update: PROVIDER },
});

const ROWS = [
  { path: 'users/owner', changes: { city: 'Bergen' }, allowed: { get: OWNER, update: OWNER } },
  {
    path: 'users/owner/notifications/stored',
    changes: { readAt: serverTimestamp() },
    allowed: { get: OWNER, list: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/chatReadStates/active',
    newId: 'accepted',
    createData: () => READ_STATE,
    changes: { unreadMessageIds: [] },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'pets/stored',
    filter: ['ownerId', 'owner'],
    changes: { weightKg: 13 },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'providerProfiles/provider',
    filter: ['verification', 'approved'],
    newId: 'owner',
    changes: { bio: 'Hello' },
    allowed: { get: SIGNED_IN, list: SIGNED_IN, update: PROVIDER },
  },
  {
    path: 'verificationSubmissions/stored',
    filter: ['providerId', 'provider'],
    changes: { status: 'approved' },
    allowed: { get: ['provider', 'verifier'], list: ['provider', 'verifier'] },
  },
  { path: 'verificationReviews/stored', allowed: { get: ['verifier'] } },
  {
    path: 'bookings/active',
    filter: ['ownerId', 'owner'],
    changes: { status: 'completed' },
    allowed: { get: PARTIES, list: OWNER },
  },
  {
    path: 'bookings/requested',
    filter: ['providerId', 'provider'],
    changes: { priceMinor: 1 },
    allowed: { get: PARTIES, list: PROVIDER },
  },
  { path: 'bookings/active/contactDetails/owner', newId: 'provider', allowed: { get: PARTIES } },
  {
    path: 'bookings/active/messages/stored',
    createData: createMessage,
    changes: { text: 'Edited' },
    allowed: { get: PARTIES, list: PARTIES, create: PARTIES },
  },
  {
    path: 'walkSessions/active',
    filter: ['providerId', 'provider'],
    newId: 'accepted',
    changes: { state: 'ended' },
    allowed: { get: PARTIES },
  },
  createRecordRow('points', POINT),
  createRecordRow('walkEvents', WALK_EVENT),
  {
    path: 'reviews/stored',
    newId: 'completed23h',
    changes: { stars: 5 },
    allowed: { get: SIGNED_IN, list: SIGNED_IN },
  },
  {
    path: 'payouts/stored',
    filter: ['providerId', 'provider'],
    changes: { state: 'paid' },
    allowed: { get: PROVIDER, list: PROVIDER },
  },
  { path: 'earnings/provider', newId: 'owner', changes: { paidMinor: 1 }, allowed: { get: PROVIDER } },
  ...SERVER_ONLY_COLLECTIONS.map((path) => ({
    path: `${path}/owner`,
    filter: ['ownerId', 'owner'],
    allowed: {},
  })),
];

function createCase(row, operation, actor) {
  const { path, filter, allowed, newId = `new-${actor}`, changes = { note: 'Changed' } } = row;
  const collectionPath = path.slice(0, path.lastIndexOf('/'));
  const targets = {
    list: { path: collectionPath, data: filter },
    create: { path: `${collectionPath}/${newId}`, data: row.createData?.(actor) ?? STORED_DOCUMENTS[path] },
    update: { data: changes },
  };
  return {
    actor,
    operation,
    path,
    ...targets[operation],
    isAllowed: allowed[operation]?.includes(actor) ?? false,
  };
}

export const MATRIX_CASES = ROWS.flatMap((row) =>
  OPERATIONS.flatMap((operation) => ACTORS.map((actor) => createCase(row, operation, actor))),
);
