import { interceptStripe } from './stripeFake.js';

export const FAULTS = ['crash', 'timeout'].flatMap((type) =>
  ['before', 'after'].map((phase) => ({ type, phase })),
);

/**
 * Runs `invoke(context)` as one function invocation; `getFault(url, init)` returns one of FAULTS, or
 * nothing, for each of its Stripe requests. A timeout rejects the request. After a crash the request never
 * settles, so that no `catch` or `finally` block of the invocation runs.
 * Resolves to `{ result }`, `{ errorCode }` for a DomainError, or `{ hasCrashed: true }`.
 */
export function invokeWithFaults(context, getFault, invoke) {
  return new Promise((resolve, reject) => {
    let hasCrashed = false;

    async function sendRequest(url, init) {
      const fault = getFault(url, init);
      if (!fault) return fetch(url, init);
      if (fault.phase === 'after') await fetch(url, init);
      hasCrashed = fault.type === 'crash';
      throw new Error(`Injected ${fault.type} with phase=${fault.phase}`);
    }

    function haltIfCrashed(error) {
      if (!hasCrashed) throw error;
      resolve({ hasCrashed });
      return new Promise(() => {});
    }

    const faultyContext = interceptStripe(context, sendRequest);
    const { parseWebhookEvent, ...operations } = faultyContext.paymentGateway;
    for (const [name, operation] of Object.entries(operations)) {
      faultyContext.paymentGateway[name] = (params) => operation(params).catch(haltIfCrashed);
    }
    invoke(faultyContext).then(
      (result) => resolve({ result }),
      (error) => (error.name === 'DomainError' ? resolve({ errorCode: error.code }) : reject(error)),
    );
  });
}
