import { cleanUpAttempts } from './authorization.js';
import { refundCharge, reversePayout, transferPayout } from './chargeOperations.js';
import { captureHold, releaseHold, renewHold } from './holdOperations.js';
import { changePayment, getPayment, listOperations, scheduleRetry } from './paymentRecord.js';

const OPERATIONS = {
  cleanUp: cleanUpAttempts,
  renew: renewHold,
  release: releaseHold,
  capture: captureHold,
  transfer: transferPayout,
  refund: refundCharge,
  reverse: reversePayout,
};

// The longest sequence is cleanUp, capture of a lapsed hold, renew, capture, transfer.
const MAX_OPERATION_COUNT = 5;

async function runDueOperations(context, bookingId) {
  let payment = await getPayment(context, bookingId);
  let previousName = null;
  for (let operationCount = 0; payment && operationCount < MAX_OPERATION_COUNT; operationCount++) {
    const now = context.getNow();
    const operation = listOperations(payment, now).find(({ dueAt }) => dueAt <= now);
    // An operation that is still due after it ran is left to the scheduler.
    if (!operation || operation.name === previousName) return;
    payment = await OPERATIONS[operation.name](context, payment);
    previousName = operation.name;
  }
}

/**
 * Performs whatever the booking's payment has due. It is idempotent, safe to run concurrently, and never
 * rejects: a failure is logged, and the scheduler retries it with backoff.
 */
export async function reconcilePayment(context, bookingId) {
  const logFailure = (error) =>
    context.logger.error('reconcilePayment failed', { bookingId, cause: error.message });
  try {
    await runDueOperations(context, bookingId);
  } catch (error) {
    logFailure(error);
    await changePayment(context, bookingId, (payment) => scheduleRetry(payment, context.getNow())).catch(
      logFailure,
    );
  }
}
