import { PORTS } from '../environment.js';
import { startDevServer } from '../server/startDevServer.js';
import { startEmulators } from './emulators.js';
import { checkPorts, checkPrerequisites } from './preflight.js';

/** Starts the emulators and the dev server. */
export async function startBackend() {
  checkPrerequisites();
  await checkPorts(PORTS);
  console.log('Starting the Firebase emulators…');
  await Promise.all([startEmulators(), startDevServer()]);
}
