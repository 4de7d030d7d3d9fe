import AppText from '../../components/common/AppText.js';
import Card from '../../components/common/Card.js';
import IconText from '../../components/common/IconText.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import ReviewRow from '../../components/reviews/ReviewRow.js';
import ReplayControls from '../../components/walk/ReplayControls.js';
import TimeZoneNote from '../../components/walk/TimeZoneNote.js';
import WalkFigures from '../../components/walk/WalkFigures.js';
import WalkLayout from '../../components/walk/WalkLayout.js';
import WalkNote from '../../components/walk/WalkNote.js';
import WalkStatusChip from '../../components/walk/WalkStatusChip.js';
import WalkTimeline from '../../components/walk/WalkTimeline.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useBookingReview } from '../../hooks/useBookingReview.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useReplay } from '../../hooks/useReplay.js';
import { listSummaryFigures } from '../../utils/walkFigures.js';
import {
  describeCoverage,
  describeIncompleteSummary,
  formatWalkPeriod,
} from '../../utils/walkSummaryText.js';
import WriteReviewButton from '../reviews/WriteReviewButton.js';
import WalkerSummaryActions from './WalkerSummaryActions.js';
import WalkPartyRow from './WalkPartyRow.js';

/** `walk` is from `useEndedWalk`. `booking` may be missing while the walk is unsent. */
function WalkSummaryView({ booking, walk }) {
  const user = useCurrentUser();
  const notice = describeIncompleteSummary(walk, useIsOnline());
  const replay = useReplay(walk.startedAt.getTime(), walk.endedAt.getTime());
  const { review, canReview } = useBookingReview(booking);
  const { route, events, report, note } = walk;
  const isWalker = walk.isUnsent || user.id === walk.providerId;
  const timeZone = booking?.timeZone;

  const details = (
    <>
      <IconText icon="calendar-blank-outline">{formatWalkPeriod(walk, timeZone)}</IconText>
      <WalkFigures figures={listSummaryFigures(walk)} />
      {notice && <Notice {...notice} />}
      {route?.lastPoint && <ReplayControls walk={walk} replay={replay} timeZone={timeZone} />}
      {booking && <WalkPartyRow booking={booking} />}
      {note ? <WalkNote title={isWalker ? 'Your note' : 'Walker’s note'} note={note} /> : null}
      {booking && <TimeZoneNote booking={booking} />}
    </>
  );
  if (!route) {
    return (
      <ScrollScreen>
        <Card>{details}</Card>
      </ScrollScreen>
    );
  }

  const ownerFooter = canReview && <WriteReviewButton bookingId={booking.id} />;
  return (
    <WalkLayout
      mapProps={{ route, events, pet: booking?.pets[0], isEnded: true, replayTimeMs: replay.timeMs }}
      status={<WalkStatusChip {...describeCoverage(walk)} />}
      footer={isWalker ? <WalkerSummaryActions booking={booking} walk={walk} /> : ownerFooter}
    >
      {details}
      <AppText role="heading" aria-level={2} variant="subheading">
        Timeline
      </AppText>
      <WalkTimeline timeline={report.timeline} timeZone={timeZone} onSelect={replay.seekTo} />
      {review && (
        <>
          <AppText role="heading" aria-level={2} variant="subheading">
            {isWalker ? 'Review' : 'Your review'}
          </AppText>
          <ReviewRow review={review} />
        </>
      )}
    </WalkLayout>
  );
}

export default WalkSummaryView;
