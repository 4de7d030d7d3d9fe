import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { HOST, PORT_OFFSET, PORTS, PROJECT_ID } from '../environment.js';
import { startLoggedProcess } from './processes.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

// The CLI reads ports only from its config file, which must be in the project root.
function writeConfigFile() {
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name] = { host: HOST, port: PORTS[name] };
  config.emulators.firestore.websocketPort = PORTS.firestoreWebsocket;
  const configPath = `firebase.ports-${PORT_OFFSET}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  process.on('exit', () => rmSync(configPath, { force: true }));
  return configPath;
}

export function startEmulators() {
  return startLoggedProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${writeConfigFile()}`,
    ],
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyText: 'All emulators ready',
  });
}
