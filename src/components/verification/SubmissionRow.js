import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';

/** A submission in a verifier's list, above the pills and actions in `children`. An own one does not open. */
function SubmissionRow({ submission, description, isOwn, onOpen, children }) {
  const { publicName, photoUrl, city } = submission;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={publicName} photoUrl={photoUrl} />}
        title={publicName}
        description={`${city} · ${description}`}
        onPress={isOwn ? undefined : onOpen}
      />
      <View style={styles.footer}>{children}</View>
      {isOwn && (
        <AppText variant="detail" color="textSecondary">
          This one is yours, so another verifier handles it.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
});

export default SubmissionRow;
