export { decideSubmission } from './decideSubmission.js';
export { deleteExpiredIdentityImages } from './deleteExpiredIdentityImages.js';
export { listPrivacyHistory } from './listPrivacyHistory.js';
export { openSubmission } from './openSubmission.js';
export { resumeRevocations, revokeApproval } from './revokeApproval.js';
export { submitIdentity } from './submitIdentity.js';
