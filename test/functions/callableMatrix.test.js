import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import * as definitions from '../../functions/definitions.js';
import { ERROR_STATUSES } from '../../functions/domain/errors.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { CALLABLE_SCENARIOS } from '../support/callableScenarios.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

// These serve a user whose users document is missing or being deleted.
const ACCOUNTLESS_CALLABLES = ['createAccount', 'deleteAccount', 'getServerTime'];
const OVERSIZED_TEXT = 'A'.repeat(1.5 * LIMITS.uploadBytes);

function createOversizedValue(value) {
  if (Array.isArray(value)) return Array(5000).fill(value[0]);
  return typeof value === 'number' ? Number.MAX_VALUE : OVERSIZED_TEXT;
}

test('every callable has a scenario', () => {
  const callableNames = Object.keys(definitions).filter((name) => definitions[name].kind === 'callable');
  expect(Object.keys(CALLABLE_SCENARIOS).sort()).toEqual(callableNames.sort());
});

describe.each(Object.entries(CALLABLE_SCENARIOS))(
  '%s',
  (functionName, { seed, requiredRole, wrongState }) => {
    const getErrorCode = (user, data) =>
      context.callAs(user, functionName, data).then(
        () => null,
        (error) => error.code ?? error,
      );
    let scenario;
    beforeAll(async () => (scenario = await seed(context, {})));

    test('refuses the wrong caller', async () => {
      const { input, otherParty } = scenario;
      expect(await getErrorCode(null, input)).toBe('unauthenticated');
      if (!ACCOUNTLESS_CALLABLES.includes(functionName)) {
        const deletingUser = await seedUser(context, { deletionStartedAt: context.getNow() });
        for (const user of [{ id: 'deleted' }, deletingUser])
          expect(await getErrorCode(user, input)).toBe('account-missing');
      }
      if (requiredRole) {
        const otherRole = requiredRole === 'provider' ? { isVerifier: true } : { isProvider: true };
        expect(await getErrorCode(await seedUser(context, otherRole), input)).toBe('role-required');
      }
      if (otherParty) {
        for (const user of [otherParty, await seedProvider(context)]) {
          expect(Object.keys(ERROR_STATUSES)).toContain(await getErrorCode(user, input));
        }
      }
    });

    test('refuses malformed and oversized input', async () => {
      const { caller, input } = scenario;
      const variants = { text: 'text', array: [], 'unknown field': { ...input, isVerifier: true } };
      for (const [field, value] of Object.entries(input)) {
        variants[`malformed ${field}`] = { ...input, [field]: { nested: [] } };
        variants[`oversized ${field}`] = { ...input, [field]: createOversizedValue(value) };
        if (field.endsWith('Id'))
          variants[`path in ${field}`] = { ...input, [field]: `${value}/messages/first` };
      }
      for (const [variantName, data] of Object.entries(variants)) {
        expect([variantName, ERROR_STATUSES[await getErrorCode(caller, data)]]).toEqual([
          variantName,
          'invalid-argument',
        ]);
      }
    });

    if (wrongState) {
      test(`refuses state=${wrongState}`, async () => {
        const { caller, input } = await seed(context, { state: wrongState });
        expect(ERROR_STATUSES[await getErrorCode(caller, input)]).toBe('failed-precondition');
      });
    }

    test('accepts the valid call', async () => {
      expect(await getErrorCode(scenario.caller, scenario.input)).toBeNull();
    });
  },
);
