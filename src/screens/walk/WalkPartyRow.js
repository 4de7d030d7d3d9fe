import WalkParty from '../../components/walk/WalkParty.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import ChatButton from '../chat/ChatButton.js';

/** The signed-in user's other party in `booking`, with Chat. */
function WalkPartyRow({ booking }) {
  const party =
    useCurrentUser().id === booking.ownerId
      ? {
          name: booking.providerName,
          photoUrl: booking.providerPhotoUrl,
          verifiedAt: booking.providerVerifiedAt,
        }
      : { name: booking.ownerName };
  return (
    <WalkParty {...party} pets={booking.pets}>
      <ChatButton booking={booking} isCompact />
    </WalkParty>
  );
}

export default WalkPartyRow;
