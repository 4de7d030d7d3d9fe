import { StyleSheet } from 'react-native';
import Pill from '../common/Pill.js';

const STATUS_PILLS = {
  none: { label: 'Not started', icon: 'shield-outline', tone: 'completed' },
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'pending' },
  approved: { label: 'Approved', icon: 'shield-check', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'error' },
  revoked: { label: 'Revoked', icon: 'shield-off', tone: 'error' },
  superseded: { label: 'Replaced', icon: 'history', tone: 'completed' },
};

/** `status` is a profile's `verification` or a submission's `status`. */
function VerificationPill({ status }) {
  return <Pill {...STATUS_PILLS[status]} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});

export default VerificationPill;
