import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import { formatDate } from '../../utils/dateFormat.js';
import { formatAttempt, REASON_LABELS } from '../../utils/verificationLabels.js';
import Card from '../common/Card.js';
import IconText from '../common/IconText.js';
import ListRow from '../common/ListRow.js';
import VerificationPill from './VerificationPill.js';

/** The provider's decided submissions, with the verifiers' notes. Renders nothing without any. */
function AttemptHistory({ attempts, currentId, onOpenSubmission }) {
  if (attempts.length === 0) return null;

  function renderAttempt(attempt) {
    const { id, status, legalName, rejectReason, decidedAt, review } = attempt;
    const isCurrent = id === currentId;
    return (
      <View key={id} style={styles.attempt}>
        <ListRow
          title={isCurrent ? 'This attempt' : formatAttempt(attempt)}
          description={`${formatDate(decidedAt)} · ${legalName}`}
          trailing={<VerificationPill status={status} />}
          onPress={isCurrent ? undefined : () => onOpenSubmission(id)}
        />
        {rejectReason && <IconText icon="alert-circle-outline">{REASON_LABELS[rejectReason].name}</IconText>}
        {review.decisions
          .filter(({ staffNote }) => staffNote)
          .map((decision) => (
            <IconText key={decision.status} icon="note-text-outline">
              {decision.staffNote}
            </IconText>
          ))}
      </View>
    );
  }

  return <Card title="Decisions">{attempts.map(renderAttempt)}</Card>;
}

const styles = StyleSheet.create({
  attempt: { gap: spacing.tiny },
});

export default AttemptHistory;
