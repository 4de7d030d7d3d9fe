import { formatQualityFlags, QUALITY_FLAG_LABELS } from '../../utils/verificationLabels.js';
import Notice from '../common/Notice.js';

/** Suggests a retake. Renders nothing for empty `qualityFlags`. */
function QualityNotice({ qualityFlags }) {
  if (qualityFlags.length === 0) return null;
  const advice = qualityFlags.map((flag) => QUALITY_FLAG_LABELS[flag].advice).join(' ');
  return (
    <Notice
      tone="warning"
      title={`This photo looks ${formatQualityFlags(qualityFlags)}`}
      message={`${advice} We suggest a retake, but you can keep it.`}
    />
  );
}

export default QualityNotice;
