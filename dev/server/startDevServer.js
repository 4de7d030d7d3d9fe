import { once } from 'node:events';
import express from 'express';
import { HOST, PORTS } from '../environment.js';

/** Serves the stateful fakes, which the emulator's per-function processes cannot hold. */
export async function startDevServer() {
  await once(express().listen(PORTS.devServer, HOST), 'listening');
}
