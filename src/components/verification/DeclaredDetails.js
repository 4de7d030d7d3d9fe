import { StyleSheet, View } from 'react-native';
import { calculateAge } from '../../../functions/domain/verification.js';
import { getDateKey } from '../../../functions/domain/zonedTime.js';
import { spacing } from '../../styles/theme.js';
import { formatFullDateKey, getDeviceTimeZone } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Card from '../common/Card.js';
import VerificationPill from './VerificationPill.js';

const renderDetail = (label, value, color) => (
  <View style={styles.detail}>
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
    <AppText isBold color={color}>
      {value}
    </AppText>
  </View>
);

/** What the provider entered, for comparison with the ID. */
function DeclaredDetails({ submission, status }) {
  const { legalName, birthDate, idExpiryDate, publicName, photoUrl } = submission;
  const todayKey = getDateKey(new Date(), getDeviceTimeZone());
  const isExpired = idExpiryDate < todayKey;
  return (
    <Card>
      <View style={styles.wrappingRow}>
        {renderDetail('Legal name', legalName)}
        <VerificationPill status={status} />
      </View>
      <View style={styles.wrappingRow}>
        {renderDetail(`Born (age ${calculateAge(birthDate, todayKey)})`, formatFullDateKey(birthDate))}
        {renderDetail(
          isExpired ? 'ID has expired' : 'ID expires',
          formatFullDateKey(idExpiryDate),
          isExpired ? 'error' : undefined,
        )}
      </View>
      <View style={styles.row}>
        <Avatar name={publicName} photoUrl={photoUrl} size={photoUrl ? 96 : 48} />
        {renderDetail(photoUrl ? 'Public name and photo' : 'Public name, no photo', publicName)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  detail: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});

export default DeclaredDetails;
