import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../environment.js';

const PREREQUISITES = { java: 'Java 17 or later', firebase: 'the Firebase CLI 14' };
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function checkPrerequisites() {
  for (const [command, description] of Object.entries(PREREQUISITES)) {
    if (!which.sync(command, { nothrow: true }))
      throw new Error(`${command} is not on PATH; install ${description}.`);
  }
}

export function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`${commands[0]} was not found; install Chromium or set CHROMIUM_PATH.`);
  return executablePath;
}

export async function checkPorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use; stop its process or set EXPO_PUBLIC_PORT_OFFSET.`);
    });
    await once(server.close(), 'close');
  }
}
