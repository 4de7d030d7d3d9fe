import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createImageStore } from './images/imageStore.js';
import { createInboxPushSender } from './notifications/inboxPushSender.js';

/**
 * The dependencies of every handler.
 * @typedef {object} Context
 * @property {import('firebase-admin/firestore').Firestore} db
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {() => Date} getNow
 * @property {{ info: Function, warn: Function, error: Function }} logger Never receives personal data.
 * @property {{ currency: string, country: string, functionsUrl: string, imageLinkSecret: string }} config
 * @property {object} imageStore See images/imageStore.js.
 * @property {object} paymentGateway See payments/stripeGateway.js.
 * @property {import('./notifications/inboxPushSender.js').PushSender} pushSender
 */

/** Returns the Context of the Admin SDK `app`, completed by the entry point's `dependencies`. */
export function createContext(app, dependencies) {
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    getNow: () => new Date(),
    logger,
    imageStore: createImageStore(db),
    pushSender: createInboxPushSender(db),
    ...dependencies,
  };
}
