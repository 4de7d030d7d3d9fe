import { once } from 'node:events';
import { join, resolve } from 'node:path';
import express from 'express';
import { APP_URL, HOST, PORTS } from '../environment.js';
import { OUTPUT_DIRECTORY, startLoggedProcess } from './processes.js';

function startExpo(args, readyText) {
  return startLoggedProcess({
    name: 'expo',
    command: resolve('node_modules/.bin/expo'),
    args,
    cwd: 'dev',
    // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so each port offset needs its own.
    env: { TMPDIR: OUTPUT_DIRECTORY, BROWSER: 'none' },
    readyText,
  });
}

/** Serves the dev entry point with hot reloading, and builds its bundle before resolving. */
export async function startMetro() {
  await startExpo(['start', '--web', '--localhost', '--port', PORTS.app], 'Waiting on');
  const html = await (await fetch(APP_URL)).text();
  await (await fetch(new URL(/<script src="([^"]+)"/.exec(html)[1], APP_URL))).arrayBuffer();
}

/** Serves an optimized build of the dev entry point. */
export async function serveExportedApp() {
  const root = join(OUTPUT_DIRECTORY, 'web');
  await startExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', root]);
  const server = express()
    .use(express.static(root))
    .use((request, response) => response.sendFile('index.html', { root }))
    .listen(PORTS.app, HOST);
  await once(server, 'listening');
}
