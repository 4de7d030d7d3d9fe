import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './createFunctions.js';
import { createProductionContext, SECRET_NAMES } from './createProductionContext.js';

setGlobalOptions({ secrets: SECRET_NAMES });

// A function group: each function is deployed as `api-<name>`.
export const api = createFunctions(() => createProductionContext(process.env));
