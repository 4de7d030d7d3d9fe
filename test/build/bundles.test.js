import { readdirSync } from 'node:fs';
import { PROJECT_ID } from '../../dev/environment.js';
import { LOGINS } from '../../dev/seed/logins.js';
import { exportBundles, PLATFORMS, REQUIRED_SETTINGS } from '../support/productionBuild.js';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const EXPORT_TIMEOUT_MS = 600_000;
// Metro prefixes the names of its virtual modules with a null character.
const APP_SOURCE_PATTERN = /^(\0|\/(node_modules|src|assets|functions\/domain)\/|\/(index|App)\.js$)/;
const NON_APP_PACKAGE_PATTERN =
  /\/node_modules\/(firebase-admin|firebase-functions|stripe|sharp|react-native-web)\//;

let bundles;
beforeAll(async () => {
  bundles = await exportBundles();
}, EXPORT_TIMEOUT_MS);

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const findTexts = (texts) => texts.filter((text) => bundles[platform].bytecode.includes(text));

  test('is Hermes bytecode with every setting inlined', () => {
    expect(bundles[platform].bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    expect(findTexts(Object.values(REQUIRED_SETTINGS))).toEqual(Object.values(REQUIRED_SETTINGS));
  });

  test('contains every platform adapter', () => {
    const adapterPaths = readdirSync('src/platform', { recursive: true })
      .filter((path) => path.endsWith('.js'))
      .map((path) => `/src/platform/${path}`);
    expect(adapterPaths.filter((path) => !bundles[platform].sourcePaths.includes(path))).toEqual([]);
  });

  test('contains no development, test or server code', () => {
    const isForeign = (path) => !APP_SOURCE_PATTERN.test(path) || NON_APP_PACKAGE_PATTERN.test(path);
    expect(bundles[platform].sourcePaths.filter(isForeign)).toEqual([]);
    expect(findTexts([PROJECT_ID, ...Object.values(LOGINS).map(({ email }) => email)])).toEqual([]);
  });
});
