// Runs with Application Default Credentials and needs none of the functions' secrets.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../createContext.js';
import { setVerifierRole } from '../verification/setVerifierRole.js';

const USAGE =
  'Usage: node functions/scripts/setVerifierRole.js <grant|revoke> <email> --project <project id>';

try {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [action, email] = positionals;
  if (positionals.length !== 2 || !['grant', 'revoke'].includes(action) || !values.project)
    throw new Error(USAGE);
  const isVerifier = action === 'grant';
  const context = createContext(initializeApp({ projectId: values.project }));
  const hasChanged = await setVerifierRole(context, { email: email.trim().toLowerCase(), isVerifier });
  console.log(`isVerifier ${hasChanged ? 'is now' : 'was already'} ${isVerifier}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
