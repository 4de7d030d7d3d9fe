import { once } from 'node:events';
import express from 'express';
import { HOST, PORTS } from '../environment.js';
import { createStripeFake } from './stripe/createStripeFake.js';

/** Serves the stateful fakes, which the emulator's per-function processes cannot hold. */
export async function startDevServer() {
  const app = express().use(createStripeFake());
  await once(app.listen(PORTS.devServer, HOST), 'listening');
}
