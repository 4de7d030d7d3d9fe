// The emulator runs any query, so only this test notices a missing index.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { findQueries, getIndexFields, listSourceFiles } from '../support/sourceQueries.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const queries = listSourceFiles().flatMap(({ source, filePath }) => findQueries(source, filePath));

function servesQuery(index, query) {
  const { collectionGroup, queryScope } = query;
  return isDeepStrictEqual({ ...index }, { collectionGroup, queryScope, fields: getIndexFields(query) });
}

function hasSingleFieldIndex({ collectionGroup, queryScope }, { fieldPath, ...mode }) {
  const override = [fieldPath, fieldPath.split('.')[0], '*']
    .map((path) =>
      fieldOverrides.find((entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === path),
    )
    .find(Boolean);
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isDeepStrictEqual({ ...index }, { ...mode, queryScope }));
}

function isIndexed(query) {
  const fields = getIndexFields(query);
  // Firestore merges single-field indexes for a query that has only equalities.
  const needsComposite = fields.length > Math.max(1, query.equalities.length);
  return needsComposite
    ? indexes.some((index) => servesQuery(index, query))
    : fields.every((field) => hasSingleFieldIndex(query, field));
}

test('every client and server query has its index', () => {
  expect(new Set(queries.map(({ location }) => location.split('/')[0]))).toEqual(
    new Set(['src', 'functions']),
  );
  const missingIndexes = queries
    .filter((query) => !isIndexed(query))
    .map((query) => ({ location: query.location, fields: getIndexFields(query) }));
  expect(missingIndexes).toEqual([]);
});

test('every composite index serves a query', () => {
  expect(indexes.filter((index) => !queries.some((query) => servesQuery(index, query)))).toEqual([]);
});

test.each([
  "query(collection(firestore, 'pets'), where('ownerId', '==', id), orderBy('name'))",
  "db.collection('pets').where('species', 'in', kinds).where('weightKg', '>', 3)",
  "db.collectionGroup('pets').where('ownerId', '==', id)",
  "db.collection('walkSessions/id/points').orderBy('lat')",
])('the missing index of %s is detected', (source) => {
  expect(findQueries(source, 'example.js').map(isIndexed)).toEqual([false]);
});
