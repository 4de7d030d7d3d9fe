export { createAccount } from './createAccount.js';
export { createProviderProfile } from './createProviderProfile.js';
