import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/common/Button.js';
import ActiveWalkFigures from '../../components/walk/ActiveWalkFigures.js';
import DeliveryStatus from '../../components/walk/DeliveryStatus.js';
import EndWalkButton from '../../components/walk/EndWalkButton.js';
import KeepAwake from '../../components/walk/KeepAwake.js';
import MarkButtons from '../../components/walk/MarkButtons.js';
import TrackingStatusChip from '../../components/walk/TrackingStatusChip.js';
import WalkLayout from '../../components/walk/WalkLayout.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { useWrite } from '../../hooks/useWrite.js';
import { hasPermissionGuide } from '../../utils/permissionGuides.js';
import BatteryTipDialog from './BatteryTipDialog.js';
import PermissionStepsDialog from './PermissionStepsDialog.js';
import WalkPartyRow from './WalkPartyRow.js';

/** Active walk on the phone that records it. `booking` is missing until it has loaded. */
function RecordingWalkView({ walk, booking }) {
  const { tracking } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useServerNow();
  const [guidedProblem, setGuidedProblem] = useState(null);
  const end = useWrite(() => tracking.endWalk(walk.bookingId));
  const mark = useWrite(tracking.addMark);
  const resume = useWrite(async () => {
    setGuidedProblem(await tracking.requestPermissions());
    await tracking.reconcileTracking();
  });

  const { route, events, problem } = walk;
  const canResume = problem === 'interrupted' || hasPermissionGuide(problem);
  const footer = (
    <>
      <MarkButtons events={events} onMark={mark.run} />
      <EndWalkButton isLoading={end.isPending} onPress={end.run} />
    </>
  );

  return (
    <>
      <WalkLayout
        mapProps={{ route, events, pet: booking?.pets[0], isStale: problem !== null }}
        status={
          <TrackingStatusChip problem={problem} isOnline={isOnline} accuracyM={route.lastPoint?.accuracyM} />
        }
        footer={footer}
      >
        {canResume && (
          <Button
            label="Resume tracking"
            icon="crosshairs-gps"
            isLoading={resume.isPending}
            onPress={resume.run}
          />
        )}
        <ActiveWalkFigures
          period={{ start: walk.bookedStartMs, end: walk.bookedEndMs }}
          startedAt={new Date(walk.startedAtMs)}
          distanceM={walk.distanceM}
          now={now}
        />
        <DeliveryStatus walk={walk} isOnline={isOnline} now={now} />
        {booking && <WalkPartyRow booking={booking} />}
      </WalkLayout>
      {isFocused && <KeepAwake />}
      {guidedProblem && <PermissionStepsDialog problem={guidedProblem} onChange={setGuidedProblem} />}
      <BatteryTipDialog />
    </>
  );
}

export default RecordingWalkView;
