import { execFileSync } from 'node:child_process';

// Runs in plain Node with no settings, as the Firebase CLI does when it discovers functions for a deploy.
const SCRIPT = `
  import { api } from './index.js';
  import * as definitions from './definitions.js';
  const errorMessage = await api.createAccount.run({ data: {} }).catch(({ message }) => message);
  console.log(JSON.stringify({ exportedNames: Object.keys(api), definedNames: Object.keys(definitions), errorMessage }));
`;

let result;
beforeAll(() => {
  const options = { cwd: 'functions', env: { METADATA_SERVER_DETECTION: 'none' } };
  result = JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', SCRIPT], options));
});

test('functions/index.js loads without secrets and exports every function', () => {
  expect(result.exportedNames).toEqual(result.definedNames);
});

test('the first invocation names the missing setting', () => {
  expect(result.errorMessage).toContain('PUBLIC_FUNCTIONS_URL is not set');
});
