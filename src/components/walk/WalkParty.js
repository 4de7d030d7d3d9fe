import { StyleSheet, View } from 'react-native';
import { formatPetNames } from '../../../functions/domain/petNames.js';
import { spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import IconText from '../common/IconText.js';
import Pill from '../common/Pill.js';

/** The other party of a walk and its pets. `children` is an action at the right. */
function WalkParty({ name, photoUrl, verifiedAt, pets, children }) {
  return (
    <View style={styles.row}>
      <Avatar name={name} photoUrl={photoUrl} />
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={1}>
          {name}
        </AppText>
        <View style={styles.facts}>
          {verifiedAt && <Pill tone="success" icon="shield-check" label="ID checked" />}
          <IconText icon="paw" numberOfLines={2}>
            {formatPetNames(pets)}
          </IconText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  details: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: 2,
  },
});

export default WalkParty;
