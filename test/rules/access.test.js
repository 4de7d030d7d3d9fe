import { STORED_DOCUMENTS, USER } from './support/documents.js';
import { MATRIX_CASES } from './support/matrixCases.js';
import {
  CASES,
  createRulesHarness,
  getCollectionName,
  isWrite,
  RULES_SOURCE,
} from './support/rulesHarness.js';

const COLLECTION_NAMES = [...new Set(MATRIX_CASES.map(getCollectionName))];

let harness;
beforeAll(async () => (harness = await createRulesHarness(RULES_SOURCE)));
afterEach(() => harness.storeDocuments(STORED_DOCUMENTS));
afterAll(() => harness.close());

test.each(COLLECTION_NAMES)('%s allows exactly the listed requests', async (collectionName) => {
  const cases = CASES.filter((accessCase) => getCollectionName(accessCase) === collectionName);
  expect(await harness.findViolation(cases)).toBeNull();
});

test.each([
  ['has been deleted', undefined],
  ['is being deleted', { ...USER, deletionStartedAt: new Date() }],
])('a user who %s can write nothing', async (description, user) => {
  await harness.storeDocuments({ 'users/owner': user, 'users/provider': user });
  const writes = [
    ...MATRIX_CASES.filter((accessCase) => accessCase.isAllowed && isWrite(accessCase)),
    { actor: 'owner', operation: 'create', path: 'users/owner', data: USER },
  ];
  expect(await harness.findViolation(writes.map((write) => ({ ...write, isAllowed: false })))).toBeNull();
});

test('a revoked verifier loses access at once', async () => {
  await harness.storeDocuments({ 'users/verifier': USER });
  const paths = ['verificationSubmissions/stored', 'verificationReviews/stored'];
  const reads = paths.map((path) => ({ actor: 'verifier', operation: 'get', path, isAllowed: false }));
  expect(await harness.findViolation(reads)).toBeNull();
});
