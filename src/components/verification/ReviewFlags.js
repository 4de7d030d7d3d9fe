import { PHOTO_NAMES } from '../../../functions/domain/verification.js';
import { formatQualityFlags, PHOTO_LABELS } from '../../utils/verificationLabels.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import VerificationPill from './VerificationPill.js';

/** What a verifier should know before deciding. Renders nothing for an unremarkable submission. */
function ReviewFlags({ submission, evidence: { duplicates, attempts }, onOpenSubmission }) {
  const { qualityFlags } = submission;
  const qualityNotes = PHOTO_NAMES.filter((photoName) => qualityFlags[photoName]?.length > 0).map(
    (photoName) => `${PHOTO_LABELS[photoName]} looks ${formatQualityFlags(qualityFlags[photoName])}.`,
  );
  return (
    <>
      {submission.status === 'pending' && attempts.some(({ status }) => status === 'revoked') && (
        <Notice
          tone="error"
          title="An earlier approval was revoked"
          message="Read the reason under Decisions before you approve."
        />
      )}
      {duplicates.length > 0 && (
        <Notice tone="error" title="Same photo on another account">
          {duplicates.map(({ submissionId, publicName, status, photoNames }) => (
            <ListRow
              key={submissionId}
              title={publicName}
              description={photoNames.map((photoName) => PHOTO_LABELS[photoName]).join(', ')}
              trailing={<VerificationPill status={status} />}
              onPress={() => onOpenSubmission(submissionId)}
            />
          ))}
        </Notice>
      )}
      {qualityNotes.length > 0 && (
        <Notice tone="warning" title="Poor photo quality" message={qualityNotes.join(' ')} />
      )}
    </>
  );
}

export default ReviewFlags;
