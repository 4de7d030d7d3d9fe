import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage, isRetryableError } from './errorMessages.js';

const NOTICE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 8000;

/** `type` is 'success' or 'error'. */
export function showToast(message, { type = 'success', onRetry } = {}) {
  const visibilityTime = type === 'error' ? ERROR_DURATION_MS : NOTICE_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, autoHide: !onRetry, props: { onRetry } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the wording of `error`, with a Retry button if `onRetry` is given and a retry can help. */
export function showErrorToast(error, onRetry) {
  showToast(getErrorMessage(error), {
    type: 'error',
    onRetry: isRetryableError(error) ? onRetry : undefined,
  });
}

export const hideToast = () => Toast.hide();
