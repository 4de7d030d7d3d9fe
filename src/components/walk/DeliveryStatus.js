import { colors } from '../../styles/theme.js';
import IconText from '../common/IconText.js';
import { formatCount } from '../../utils/bookingLabels.js';

// Every point is pending for a moment, which is not worth showing.
const NORMAL_DELIVERY_MS = 10_000;

function describeDelivery({ pendingPointCount, pendingSinceMs, problem, route }, isOnline, now) {
  if (pendingSinceMs !== null && (!isOnline || now - pendingSinceMs > NORMAL_DELIVERY_MS)) {
    const points = formatCount(pendingPointCount, 'point');
    const waiting = `${pendingPointCount > 0 ? points : 'An update is'} waiting`;
    const text = isOnline ? `${waiting} to upload` : `${waiting} until you’re online`;
    return { icon: 'cloud-upload-outline', color: colors.warning, text };
  }
  if (problem || !route.lastPoint) {
    return {
      icon: 'cloud-outline',
      color: colors.textSecondary,
      text: 'Owner’s map is waiting for a position',
    };
  }
  return { icon: 'cloud-check', color: colors.secondary, text: 'Owner’s map is up to date' };
}

/** Whether the server has everything that this phone has recorded of `walk`, a WalkSnapshot. */
function DeliveryStatus({ walk, isOnline, now }) {
  const { icon, color, text } = describeDelivery(walk, isOnline, now);
  return (
    <IconText icon={icon} iconColor={color}>
      {text}
    </IconText>
  );
}

export default DeliveryStatus;
