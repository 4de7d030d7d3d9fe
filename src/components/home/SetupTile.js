import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../styles/theme.js';
import ListRow from '../common/ListRow.js';

/** A tinted ListRow for a setup step. `tone` is a key of `tones`. */
function SetupTile({ tone, ...rowProps }) {
  return <ListRow style={[styles.tile, { backgroundColor: tones[tone].background }]} {...rowProps} />;
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.medium, paddingVertical: spacing.compact, borderRadius: radii.card },
});

export default SetupTile;
