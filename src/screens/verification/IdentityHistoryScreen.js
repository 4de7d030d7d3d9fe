import { IMAGE_RETENTION_DAYS } from '../../../functions/domain/verification.js';
import { fetchPrivacyHistory } from '../../api/verification.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import ListRow from '../../components/common/ListRow.js';
import Notice from '../../components/common/Notice.js';
import PagedList from '../../components/common/PagedList.js';
import { useLatestSubmission } from '../../hooks/useLatestSubmission.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { spacing } from '../../styles/theme.js';
import { formatDate, formatTime } from '../../utils/dateFormat.js';

const ACTION_ROWS = {
  submitted: { icon: 'tray-arrow-up', title: 'You submitted your ID' },
  viewed: { icon: 'eye-outline', title: 'Staff opened your photos' },
  approved: { icon: 'shield-check-outline', title: 'Staff approved your ID' },
  rejected: { icon: 'close-circle-outline', title: 'Staff asked you to resubmit' },
  revoked: { icon: 'shield-off-outline', title: 'Staff withdrew your approval' },
  images_deleted: { icon: 'delete-outline', title: 'We deleted your ID photo and selfie' },
};

function renderEntry({ action, createdAtMs, submittedAtMs }) {
  const createdAt = new Date(createdAtMs);
  const lines = [`${formatDate(createdAt)} at ${formatTime(createdAt)}`];
  if (action !== 'submitted') lines.push(`For your submission of ${formatDate(new Date(submittedAtMs))}`);
  return (
    <Card>
      <ListRow {...ACTION_ROWS[action]} description={lines.join('\n')} />
    </Card>
  );
}

function describeRetention(submission) {
  if (submission?.imagesDeletedAt)
    return `We deleted your latest ones on ${formatDate(submission.imagesDeletedAt)}.`;
  return submission?.imagesExpireAt
    ? `We’ll delete your latest ones on ${formatDate(submission.imagesExpireAt)}.`
    : `We delete them ${IMAGE_RETENTION_DAYS} days after our decision.`;
}

function IdentityHistoryScreen() {
  const history = usePagedQuery('privacyHistory', fetchPrivacyHistory, {});
  const submission = useLatestSubmission().data?.submission;
  return (
    <PagedList
      result={history}
      renderItem={renderEntry}
      itemGap={spacing.small}
      header={
        <Notice
          message={`Only our verification staff can open your ID photo and selfie. ${describeRetention(submission)}`}
        />
      }
      emptyState={
        <EmptyState
          icon="eye-lock-outline"
          title="Nothing yet"
          message="Once you submit your ID, every staff view is listed here."
        />
      }
    />
  );
}

export default IdentityHistoryScreen;
