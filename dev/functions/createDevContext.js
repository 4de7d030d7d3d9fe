import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createContext } from '../../functions/createContext.js';
import { createInboxPushSender } from '../../functions/notifications/inboxPushSender.js';
import { CURRENCY, FUNCTIONS_URL, HOST, PORTS, PROJECT_ID } from '../environment.js';
import { createDevPaymentGateway } from './createDevPaymentGateway.js';
import { createRecordingPushSender } from './recordingPushSender.js';

/** Returns a Context on the emulators and the dev server's fakes. */
export function createDevContext({ projectId = PROJECT_ID, ...dependencies } = {}) {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId }, randomUUID());
  return createContext(app, {
    config: {
      currency: CURRENCY,
      country: 'US',
      functionsUrl: FUNCTIONS_URL,
      imageLinkSecret: 'local-link-secret',
    },
    paymentGateway: createDevPaymentGateway({ projectId, getNow: dependencies.getNow }),
    pushSender: createRecordingPushSender(createInboxPushSender(getFirestore(app))),
    ...dependencies,
  });
}
