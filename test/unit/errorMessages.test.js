import { ERROR_STATUSES } from '../../functions/domain/errors.js';
import { getErrorMessage, isRetryableError } from '../../src/utils/errorMessages.js';

test('the app words every error code of the server', () => {
  const fallbackMessage = getErrorMessage({ code: 'unknown' });
  const unwordedCodes = Object.keys(ERROR_STATUSES).filter(
    (code) => getErrorMessage({ code, details: { currency: 'USD' } }) === fallbackMessage,
  );
  expect(unwordedCodes).toEqual([]);
});

test('network failures offer a retry and refusals do not', () => {
  const codes = [
    'timeout',
    'functions/internal',
    'payment-unavailable',
    'card-declined',
    'permission-denied',
  ];
  expect(codes.map((code) => isRetryableError({ code }))).toEqual([true, true, true, false, false]);
});
