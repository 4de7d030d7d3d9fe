import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/limits.js';
import { subscribeToDecidedSubmissions } from '../../api/verification.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import TextField from '../../components/common/TextField.js';
import SubmissionRow from '../../components/verification/SubmissionRow.js';
import VerificationPill from '../../components/verification/VerificationPill.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { contentColumn, spacing } from '../../styles/theme.js';
import { formatDate } from '../../utils/dateFormat.js';
import { REASON_LABELS } from '../../utils/verificationLabels.js';
import ReasonDialog from './ReasonDialog.js';

const NO_DECISIONS = {
  icon: 'clipboard-check-outline',
  title: 'No decisions yet',
  message: 'Approved and rejected submissions appear here.',
};
const NO_MATCHES = {
  icon: 'magnify-close',
  title: 'No matches',
  message: 'Enter the start of the name that owners see.',
};

function VerifierDecisionsScreen({ navigation }) {
  const userId = useCurrentUser().id;
  const [namePrefix, setNamePrefix] = useState('');
  const [submissionToRevoke, setSubmissionToRevoke] = useState(null);
  const decisions = usePagedSubscription(subscribeToDecidedSubmissions, { namePrefix });
  const closeDialog = () => setSubmissionToRevoke(null);

  function renderSubmission(submission) {
    const isOwn = submission.providerId === userId;
    return (
      <SubmissionRow
        submission={submission}
        description={formatDate(submission.decidedAt)}
        isOwn={isOwn}
        onOpen={() => navigation.navigate('SubmissionReview', { submissionId: submission.id })}
      >
        <VerificationPill status={submission.status} />
        {submission.rejectReason && (
          <AppText variant="detail" color="textSecondary">
            {REASON_LABELS[submission.rejectReason].name}
          </AppText>
        )}
        {submission.status === 'approved' && !isOwn && (
          <Button
            label="Revoke"
            aria-label={`Revoke ${submission.publicName}`}
            variant="dangerText"
            style={styles.revoke}
            onPress={() => setSubmissionToRevoke(submission)}
          />
        )}
      </SubmissionRow>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Find by public name"
          inputMode="search"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          value={namePrefix}
          onChange={setNamePrefix}
        />
      </View>
      <PagedList
        result={decisions}
        renderItem={renderSubmission}
        emptyState={<EmptyState {...(namePrefix ? NO_MATCHES : NO_DECISIONS)} />}
      />
      {submissionToRevoke && (
        <ReasonDialog
          action="revoke"
          submission={submissionToRevoke}
          onCancel={closeDialog}
          onSuccess={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingHorizontal: spacing.medium, paddingTop: spacing.medium },
  revoke: { marginLeft: 'auto', marginRight: -spacing.small, marginVertical: -spacing.small },
});

export default VerifierDecisionsScreen;
