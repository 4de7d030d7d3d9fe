import { TRACKING_PROBLEMS } from '../../tracking/trackingProblems.js';
import { formatDistance } from '../../utils/distanceFormat.js';
import WalkStatusChip from './WalkStatusChip.js';

const GPS_QUALITIES = [
  { maxAccuracyM: 10, tone: 'success', icon: 'signal-cellular-3', title: 'Strong GPS' },
  { maxAccuracyM: 25, tone: 'success', icon: 'signal-cellular-2', title: 'Fair GPS' },
  { maxAccuracyM: Infinity, tone: 'warning', icon: 'signal-cellular-1', title: 'Weak GPS' },
];

/** The walker's tracking `problem`, a lost connection, or the GPS quality of the last point's `accuracyM`. */
function TrackingStatusChip({ problem, isOnline, accuracyM }) {
  if (problem) {
    const { title, body } = TRACKING_PROBLEMS[problem];
    return (
      <WalkStatusChip
        tone={problem === 'weak_gps' ? 'warning' : 'error'}
        icon="alert"
        title={title}
        detail={body}
      />
    );
  }
  if (accuracyM === undefined) {
    return (
      <WalkStatusChip
        tone="info"
        icon="crosshairs"
        title="Finding your position"
        detail="This is quickest outdoors"
      />
    );
  }
  if (!isOnline) {
    return (
      <WalkStatusChip
        tone="warning"
        icon="wifi-off"
        title="You’re offline"
        detail="Still recording the route"
      />
    );
  }
  const { tone, icon, title } = GPS_QUALITIES.find(({ maxAccuracyM }) => accuracyM <= maxAccuracyM);
  return (
    <WalkStatusChip
      tone={tone}
      icon={icon}
      title={title}
      detail={`Accurate to ${formatDistance(accuracyM)}`}
    />
  );
}

export default TrackingStatusChip;
