import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'];

/** A well-formed value for every setting that production requires. */
export const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:1:web:1',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.invalid',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_STRIPE_PUBLISHABLE_KEY: 'pk_example',
};

const BUILD_DIRECTORY = resolve('.cache', 'production');

/** Runs the Expo CLI offline with REQUIRED_SETTINGS and resolves to its standard output. */
export async function runExpo(args) {
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR; a real build must not reuse these.
    TMPDIR: BUILD_DIRECTORY,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...REQUIRED_SETTINGS,
  };
  return (await promisify(execFile)(resolve('node_modules/.bin/expo'), args, { env })).stdout;
}

/** Exports index.js and resolves to `{ bytecode, sourcePaths }` by platform. */
export async function exportBundles() {
  const outputDirectory = join(BUILD_DIRECTORY, 'bundles');
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
  const readOutputFile = (path) => readFileSync(join(outputDirectory, path));
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
  return Object.fromEntries(
    Object.entries(fileMetadata).map(([platform, { bundle }]) => [
      platform,
      { bytecode: readOutputFile(bundle), sourcePaths: JSON.parse(readOutputFile(`${bundle}.map`)).sources },
    ]),
  );
}
