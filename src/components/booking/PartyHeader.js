import { StyleSheet, View } from 'react-native';
import { formatPetNames } from '../../../functions/domain/petNames.js';
import { spacing } from '../../styles/theme.js';
import { STATUS_PILLS } from '../../utils/bookingLabels.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import IconText from '../common/IconText.js';
import Pill from '../common/Pill.js';

/** The other party of a booking, its pets and, once it exists, its `status`. */
function PartyHeader({ name, photoUrl, pets, status }) {
  return (
    <View style={styles.row}>
      <Avatar name={name} photoUrl={photoUrl} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText isBold numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {status && <Pill {...STATUS_PILLS[status]} />}
        </View>
        <IconText icon="paw" numberOfLines={2}>
          {formatPetNames(pets)}
        </IconText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.compact },
  details: { flex: 1, gap: spacing.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
  name: { maxWidth: '100%' },
});

export default PartyHeader;
