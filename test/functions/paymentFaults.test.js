// PAYMENT_TEST_SEED and PAYMENT_TEST_RUNS select other and more random scenarios.
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { seedPayoutAccount } from '../../dev/seed/seedPayment.js';
import { answerBankChallenge, createPaymentMethodId } from '../../dev/testCards.js';
import { transitionBooking } from '../../functions/bookings/transitionBooking.js';
import { reconcilePayment } from '../../functions/payments/reconcilePayment.js';
import { runSchedulerAt, seedBookingRequest } from '../support/bookingRequests.js';
import { FAULTS, invokeWithFaults } from '../support/faultInjection.js';
import { expectSettledPayment } from '../support/paymentInvariants.js';
import { listStripeIntents, runWebhook } from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const SEED = Number(process.env.PAYMENT_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.PAYMENT_TEST_RUNS ?? 16);

const context = createTestContext();
const getTime = (hourCount) => addHours(new Date('2027-03-01T12:00Z'), hourCount);

async function sendRequest(caller, { owner, input }, paymentMethodId = input.paymentMethodId) {
  const callFunction = () => caller.callAs(owner, 'requestBooking', { ...input, paymentMethodId });
  const { clientSecret } = await callFunction();
  if (!clientSecret) return;
  await answerBankChallenge(clientSecret, 'approve');
  await callFunction();
}

const ACTIONS = {
  request: sendRequest,
  requestWithOtherCard: (caller, scenario) =>
    sendRequest(caller, scenario, createPaymentMethodId('threeDSecure')),
  requestWithDeclinedCard: (caller, scenario) =>
    sendRequest(caller, scenario, createPaymentMethodId('declined')),
  accept: (caller, { provider, bookingId }) => caller.callAs(provider, 'acceptBooking', { bookingId }),
  cancel: (caller, { owner, bookingId }) => caller.callAs(owner, 'cancelBooking', { bookingId }),
  start: (caller, { provider, bookingId }) =>
    transitionBooking(caller, { bookingId, action: 'startWalk', userId: provider.id }),
  complete: (caller, { provider, bookingId }) =>
    transitionBooking(caller, { bookingId, action: 'endWalk', userId: provider.id }),
  expire: (caller, { bookingId }) => transitionBooking(caller, { bookingId, action: 'expire', userId: null }),
  reconcile: (caller, { bookingId }) => reconcilePayment(caller, bookingId),
  async deliverWebhooks(caller, { bookingId }) {
    const intents = await listStripeIntents(caller, bookingId);
    for (const object of [...intents, ...intents])
      await runWebhook(caller, { type: `payment_intent.${object.status}`, object });
  },
};

/** Runs `steps` of `[hour, actionNames]` on one booking with its own clock; a step's actions are concurrent. */
async function runScenario({ bookingId, steps, getFault, unitPriceMinor = 2003 }) {
  let now = getTime(0);
  const scenarioContext = { ...context, getNow: () => now };
  const seed = await seedBookingRequest(scenarioContext, { prices: { walk: unitPriceMinor } });
  const scenario = { ...seed, bookingId, input: { ...seed.input, bookingId }, requestCount: 0 };
  await seedPayoutAccount(context, scenario.provider);
  const runAction = (name) =>
    invokeWithFaults(
      scenarioContext,
      () => getFault(scenario.requestCount++),
      (caller) => ACTIONS[name](caller, scenario),
    );
  for (const [hourCount, actionNames] of steps) {
    now = getTime(hourCount);
    await Promise.all(actionNames.map(runAction));
  }
  return scenario;
}

// The hour is before any hold lapses by itself, which would hide an orphan.
async function settleScenarios(scenarios) {
  await runSchedulerAt(context, getTime(160));
  return new Set(await Promise.all(scenarios.map((scenario) => expectSettledPayment(context, scenario))));
}

test.each([
  [
    'cancelled',
    [
      [0, ['requestWithOtherCard']],
      [0, ['cancel']],
    ],
  ],
  [
    'completed',
    [
      [0, ['request']],
      [1, ['accept']],
      [1, ['start']],
      [145, ['reconcile']],
      [145, ['complete']],
    ],
  ],
])('a crash or timeout before or after each Stripe call of a %s booking settles', async (status, steps) => {
  const { requestCount } = await runScenario({ bookingId: status, steps, getFault: () => null });
  const scenarios = [];
  for (let faultIndex = 0; faultIndex < requestCount; faultIndex++) {
    const runWithFault = (fault) =>
      runScenario({
        bookingId: `${status}-${fault.type}-${fault.phase}-${faultIndex}`,
        steps,
        getFault: (requestIndex) => requestIndex === faultIndex && fault,
      });
    scenarios.push(...(await Promise.all(FAULTS.map(runWithFault))));
  }
  expect(await settleScenarios(scenarios)).toEqual(new Set(['absent', status]));
});

test(`concurrent actions, faults and duplicate webhooks settle with seed=${SEED}`, async () => {
  const createStep = (hours, mainAction, otherActions) =>
    fc.tuple(
      fc.constantFrom(...hours),
      fc
        .array(fc.constantFrom(...otherActions), { minLength: 1, maxLength: 2 })
        .chain((names) => fc.shuffledSubarray([mainAction, ...names], { minLength: names.length + 1 })),
    );
  const backgroundActions = ['expire', 'reconcile', 'deliverWebhooks'];
  const plan = fc.record({
    unitPriceMinor: fc.integer({ min: 100, max: 100_000 }),
    faults: fc.array(fc.constantFrom(...FAULTS, ...Array(20).fill(null)), { minLength: 40, maxLength: 40 }),
    steps: fc.tuple(
      createStep([0], 'request', [
        'request',
        'requestWithOtherCard',
        'requestWithDeclinedCard',
        'cancel',
        'accept',
      ]),
      createStep([0], 'request', ['reconcile', 'deliverWebhooks']),
      createStep([1], 'accept', ['accept', 'cancel', 'request', ...backgroundActions]),
      createStep([1, 1, 1, 30], 'start', ['cancel', ...backgroundActions]),
      createStep([30, 145], 'complete', ['complete', 'cancel', ...backgroundActions]),
      createStep([145], 'deliverWebhooks', backgroundActions),
    ),
  });
  const scenarios = await Promise.all(
    fc
      .sample(plan, { seed: SEED, numRuns: RUN_COUNT, unbiased: true })
      .map(({ faults, ...options }, runIndex) =>
        runScenario({
          ...options,
          bookingId: `run-${runIndex}`,
          getFault: (requestIndex) => faults[requestIndex],
        }),
      ),
  );
  expect([...(await settleScenarios(scenarios))]).toEqual(expect.arrayContaining(['completed', 'cancelled']));
});
