export { createAccount } from './createAccount.js';
export { createProviderProfile } from './createProviderProfile.js';
export { deleteAccount } from './deleteAccount.js';
export { previewAccountDeletion } from './previewAccountDeletion.js';
export { resumeAccountDeletions } from './resumeAccountDeletions.js';
