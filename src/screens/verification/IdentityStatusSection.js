import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import Card from '../../components/common/Card.js';
import RejectionNotice from '../../components/verification/RejectionNotice.js';
import VerificationPill from '../../components/verification/VerificationPill.js';
import { useLatestSubmission } from '../../hooks/useLatestSubmission.js';
import { spacing } from '../../styles/theme.js';
import { formatDate } from '../../utils/dateFormat.js';

function describeApproval({ displayName, verifiedAt }, submission) {
  if (submission?.status === 'pending') {
    return { message: 'We’re reviewing your changes. Until then, owners see your current name and photo.' };
  }
  return {
    message: submission?.rejectReason
      ? 'Your changes weren’t approved. Owners can still book you, and see your current name and photo.'
      : `We checked your ID on ${formatDate(verifiedAt)}. Owners see you as ${displayName}.`,
    action: { label: 'Change public name or photo', variant: 'outlined' },
  };
}

function describeStatus(profile, submission) {
  switch (profile.verification) {
    case 'approved':
      return describeApproval(profile, submission);
    case 'pending':
      return {
        message: 'We’re reviewing your ID and will notify you. Owners can find you once it’s approved.',
      };
    case 'rejected':
      return {
        message: 'Owners can’t find or book you until your ID is approved.',
        action: { label: 'Fix and resubmit' },
      };
    default:
      return {
        message: 'Owners can find you once we’ve checked your ID. You’ll need a photo ID and a selfie.',
        action: { label: 'Verify your ID' },
      };
  }
}

/** The verification state of the signed-in provider's `profile`, with the next thing to do. */
function IdentityStatusSection({ profile }) {
  const navigation = useNavigation();
  const result = useLatestSubmission();

  function renderDetails({ submission }) {
    const { message, action } = describeStatus(profile, submission);
    return (
      <>
        <AppText color="textSecondary">{message}</AppText>
        {submission?.rejectReason && <RejectionNotice rejectReason={submission.rejectReason} />}
        <ButtonRow>
          {action && <Button {...action} onPress={() => navigation.navigate('IdentityCheck')} />}
          {submission && (
            <Button
              label="Privacy history"
              icon="eye-lock-outline"
              variant="text"
              onPress={() => navigation.navigate('IdentityHistory')}
            />
          )}
        </ButtonRow>
      </>
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading">
          ID check
        </AppText>
        <VerificationPill status={profile.verification} />
      </View>
      <AsyncContent result={result}>{renderDetails}</AsyncContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.small },
});

export default IdentityStatusSection;
