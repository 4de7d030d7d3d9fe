import { formatMoney } from '../../../functions/domain/money.js';
import { formatPetNames } from '../../../functions/domain/petNames.js';
import { getOtherParty } from '../../utils/bookingLabels.js';
import Dialog from '../common/Dialog.js';

/** Confirms `action`, which is 'decline', 'cancel' or 'checkOut'. */
function TransitionDialog({ action, booking, role, ...dialogProps }) {
  const { name } = getOtherParty(booking, role);
  const releaseMessage = `We’ll tell ${name}, and ${role === 'owner' ? 'you' : 'they'} won’t be charged. This can’t be undone.`;
  const contents = {
    decline: {
      title: 'Decline this request?',
      message: releaseMessage,
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, decline',
      isDestructive: true,
    },
    cancel: {
      title: 'Cancel this booking?',
      message: releaseMessage,
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, cancel',
      isDestructive: true,
    },
    checkOut: {
      title: `Check out ${formatPetNames(booking.pets)}?`,
      message: `This ends the stay and charges ${name} ${formatMoney(booking.priceMinor, booking.currency)}.`,
      cancelLabel: 'Not yet',
      confirmLabel: 'Yes, check out',
    },
  };
  return <Dialog {...contents[action]} {...dialogProps} />;
}

export default TransitionDialog;
