import { readFileSync } from 'node:fs';
import { readSettings } from '../../src/config/settings.js';
import { REQUIRED_SETTINGS } from '../support/productionBuild.js';

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s stops startup with its name', (variableName) => {
  jest.replaceProperty(process, 'env', { ...REQUIRED_SETTINGS, [variableName]: '' });
  expect(readSettings).toThrow(`${variableName} is not set`);
});

test('the Mapbox token and the currency are optional', () => {
  jest.replaceProperty(process, 'env', REQUIRED_SETTINGS);
  expect(readSettings()).toMatchObject({ mapboxToken: null, currency: 'USD' });
});

test('.env.example lists the variables that the app reads', () => {
  const readVariableNames = (path) => new Set(readFileSync(path, 'utf8').match(/EXPO_PUBLIC_\w+/g));
  expect(readVariableNames('.env.example')).toEqual(readVariableNames('src/config/settings.js'));
});
