// Finds the Firestore queries in production code by reading its syntax trees.
import { readdirSync, readFileSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';

const SOURCE_DIRECTORIES = ['src', 'functions'];
const ROOT_CALLS = ['collection', 'collectionGroup'];
const CONSTRAINT_CALLS = ['where', 'orderBy', 'sum', 'average'];
const EQUALITY_OPERATORS = ['==', 'in'];

const getCallName = ({ callee }) => callee.name ?? callee.property?.name;

function getLiteralText(node) {
  if (node?.type === 'TemplateLiteral') return node.quasis.map(({ value }) => value.cooked).join('*');
  return node?.type === 'StringLiteral' ? node.value : '*';
}

function listCalls(path, names) {
  const calls = [];
  const visitCall = (call) => {
    if (call.isCallExpression() && names.includes(getCallName(call.node))) calls.push(call);
  };
  visitCall(path);
  path.traverse({ CallExpression: visitCall });
  return calls.sort((left, right) => left.node.end - right.node.end);
}

/** Returns the `collection(…)` call in the smallest expression that also holds `constraintCall`. */
function findRootCall(constraintCall, location) {
  for (let path = constraintCall; !path.isStatement(); path = path.parentPath) {
    const rootCall = listCalls(path, ROOT_CALLS).at(-1);
    if (rootCall) return rootCall.node;
  }
  throw new Error(`${location}: write the query as one expression that starts from collection()`);
}

function addConstraint(query, node) {
  const name = getCallName(node);
  const [fieldPath, modifier = 'asc'] = node.arguments.map(getLiteralText);
  if ([query.collectionGroup, fieldPath, modifier].some((text) => text.includes('*'))) {
    throw new Error(`${query.location}: the collection, field, operator and direction must be literals`);
  }
  if (name === 'orderBy') query.orderings.push({ fieldPath, order: `${modifier}ending`.toUpperCase() });
  else if (name !== 'where') query.aggregates.push({ fieldPath, order: 'ASCENDING' });
  else if (modifier.startsWith('array-contains'))
    query.equalities.push({ fieldPath, arrayConfig: 'CONTAINS' });
  else if (EQUALITY_OPERATORS.includes(modifier)) query.equalities.push({ fieldPath, order: 'ASCENDING' });
  else query.ranges.push({ fieldPath, order: 'ASCENDING' });
}

export function findQueries(source, filePath) {
  const queries = new Map();
  traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
    Program(program) {
      for (const call of listCalls(program, CONSTRAINT_CALLS)) {
        const location = `${filePath}:${call.node.loc.start.line}`;
        const root = findRootCall(call, location);
        if (!queries.has(root)) {
          queries.set(root, {
            location,
            collectionGroup: getLiteralText(root.arguments.at(-1)).split('/').at(-1),
            queryScope: getCallName(root) === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP',
            equalities: [],
            ranges: [],
            orderings: [],
            aggregates: [],
          });
        }
        addConstraint(queries.get(root), call.node);
      }
    },
  });
  return [...queries.values()];
}

export const listSourceFiles = () =>
  SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) => `${directory}/${fileName}`),
  )
    .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('node_modules'))
    .map((filePath) => ({ filePath, source: readFileSync(filePath, 'utf8') }));

/** Returns the fields of the index that serves `query`: its equalities, then its sort order. */
export function getIndexFields({ equalities, orderings, ranges, aggregates }) {
  const sortByPath = (fields) =>
    fields.toSorted((left, right) => (left.fieldPath < right.fieldPath ? -1 : 1));
  const fields = [...sortByPath(equalities), ...orderings, ...sortByPath(ranges), ...aggregates];
  return fields.filter(
    ({ fieldPath }, index) => fields.findIndex((field) => field.fieldPath === fieldPath) === index,
  );
}
