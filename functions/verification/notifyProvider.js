import { PROVIDER_SETUP_PATH } from '../domain/links.js';
import { sendNotification } from '../notifications/sendNotification.js';

// A push can show on a locked screen, so none states a reason.
const DECISION_MESSAGES = {
  approved: { title: 'Your ID is approved', body: 'Owners can find and book you.' },
  rejected: { title: 'Your ID needs another look', body: 'See what to fix, then resubmit.' },
  revoked: {
    title: 'Your ID approval was withdrawn',
    body: 'Owners can no longer book you. See what to do next.',
  },
};

export const notifyProvider = (context, submission, status) =>
  sendNotification(context, submission.providerId, {
    id: `verification-${submission.id}-${status}`,
    type: 'verification',
    link: PROVIDER_SETUP_PATH,
    ...DECISION_MESSAGES[status],
  });
