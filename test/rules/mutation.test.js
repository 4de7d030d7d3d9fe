// Shows that the cases of access.test.js notice when any one `allow` statement is loosened.
import {
  CASES,
  createRulesHarness,
  getCollectionName,
  isWrite,
  RULES_SOURCE,
} from './support/rulesHarness.js';

/** Returns the collection of the `match` block that encloses a statement with the given indentation. */
function findEnclosingCollection(sourceIndex, indentation) {
  const matchPattern = new RegExp(`^${indentation.slice(2)}match /(\\w+)/`, 'gm');
  return [...RULES_SOURCE.slice(0, sourceIndex).matchAll(matchPattern)].at(-1)[1];
}

const MUTATIONS = [...RULES_SOURCE.matchAll(/^( +)allow ([\w, ]+): if ([^;]+);/gm)].map((match) => {
  const [statement, indentation, methods, condition] = match;
  const loosenedStatement = `allow ${methods}: if ${condition === 'isSignedIn()' ? 'true' : 'isSignedIn()'};`;
  return {
    methods,
    collectionName: findEnclosingCollection(match.index, indentation),
    rules:
      RULES_SOURCE.slice(0, match.index) +
      loosenedStatement +
      RULES_SOURCE.slice(match.index + statement.length),
  };
});

test('every allow statement is mutated', () => {
  expect(MUTATIONS).toHaveLength(RULES_SOURCE.match(/^ *allow /gm).length);
});

test.each(MUTATIONS)(
  'loosening $methods on $collectionName violates a case',
  async ({ methods, collectionName, rules }) => {
    const harness = await createRulesHarness(rules);
    const cases = CASES.filter(
      (accessCase) =>
        !accessCase.isAllowed &&
        getCollectionName(accessCase) === collectionName &&
        isWrite(accessCase) === /create|update/.test(methods),
    );
    expect(await harness.findViolation(cases).finally(harness.close)).toMatch(/must not/);
  },
);
