// Usage: node dev/exec.js [--no-app] "<shell command>"
// Runs the command against an empty stack of its own, on ports that `npm run dev` does not use.
import { parseArgs } from 'node:util';

process.env.EXPO_PUBLIC_PORT_OFFSET ??= '10000';
const { findChromium } = await import('./stack/preflight.js');
const { runSupervised, spawnProcess, stopAndExit } = await import('./stack/processes.js');
const { startBackend } = await import('./stack/startBackend.js');
const { serveExportedApp } = await import('./stack/webApp.js');

runSupervised(async () => {
  const { values, positionals } = parseArgs({
    options: { 'no-app': { type: 'boolean' } },
    allowPositionals: true,
  });
  const needsApp = !values['no-app'];
  if (needsApp) findChromium();
  await startBackend();
  if (needsApp) await serveExportedApp();
  const { exitPromise } = spawnProcess(positionals.join(' '), [], {
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await stopAndExit(await exitPromise);
});
