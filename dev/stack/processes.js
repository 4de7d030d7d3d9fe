import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import { constants } from 'node:os';
import { join, resolve } from 'node:path';
import { PORT_OFFSET } from '../environment.js';

export const OUTPUT_DIRECTORY = resolve('.cache', `stack-${PORT_OFFSET}`);

// Keeps every tool on the loopback interface.
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const exitPromises = new Map();
let isStopping = false;

/** Stops every child process, waits for them, and exits with `exitCode`. */
export async function stopAndExit(exitCode) {
  if (isStopping) return;
  isStopping = true;
  for (const child of exitPromises.keys()) process.kill(-child.pid, 'SIGINT');
  await Promise.all(exitPromises.values());
  process.exit(exitCode);
}

function exitWithError(error) {
  if (!isStopping) console.error(error.message);
  return stopAndExit(1);
}

/** Runs `main`; a signal or an error stops every child process. */
export function runSupervised(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAndExit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', (error) => exitWithError({ message: error.stack }));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  main().catch(exitWithError);
}

/** Each child leads its own process group, so that it receives exactly one SIGINT. */
export function spawnProcess(command, args, { env, ...options }) {
  const child = spawn(command, args, {
    detached: true,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
  const exitPromise = new Promise((resolveExit) => {
    child.on('exit', (exitCode) => {
      exitPromises.delete(child);
      resolveExit(exitCode ?? 1);
    });
  });
  exitPromises.set(child, exitPromise);
  return { child, exitPromise };
}

/**
 * Starts a process whose output goes to a log file. With `readyText` it is a service: the promise resolves
 * when the text is printed, and an exit stops the stack. Otherwise it resolves on a successful exit.
 */
export function startLoggedProcess({ name, command, args, readyText, ...options }) {
  const logPath = join(OUTPUT_DIRECTORY, `${name}.log`);
  const logStream = createWriteStream(logPath);
  const { child, exitPromise } = spawnProcess(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  return new Promise((resolveReady) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        logStream.write(chunk);
        if (readyText && chunk.includes(readyText)) resolveReady();
      });
    }
    exitPromise.then((exitCode) => {
      if (exitCode === 0 && !readyText) resolveReady();
      else exitWithError(new Error(`${name} exited with code ${exitCode}; see ${logPath}`));
    });
  });
}
