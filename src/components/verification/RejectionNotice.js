import { REASON_LABELS } from '../../utils/verificationLabels.js';
import Notice from '../common/Notice.js';

/** Tells the provider why a submission was rejected or revoked, and what to do. */
function RejectionNotice({ rejectReason }) {
  const { explanation, advice } = REASON_LABELS[rejectReason];
  return <Notice tone="warning" title={explanation} message={advice} />;
}

export default RejectionNotice;
