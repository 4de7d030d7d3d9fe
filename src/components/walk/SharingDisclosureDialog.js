import { colors } from '../../styles/theme.js';
import Dialog from '../common/Dialog.js';
import IconText from '../common/IconText.js';

/** The disclosure that precedes the system's permission prompts, as Google Play requires. */
function SharingDisclosureDialog({ ownerName, onCancel, onConfirm }) {
  const facts = {
    'account-eye': `Only you and ${ownerName} can see the route, live and in the walk’s summary.`,
    bell: 'A notification stays on your phone for as long as you’re sharing.',
    'stop-circle': 'Sharing stops the moment you tap End Walk.',
  };
  return (
    <Dialog
      title="Share your location?"
      message="Amblepaw collects your precise location to map this walk, even when your screen is off or the app is closed."
      confirmLabel="Share and start"
      onCancel={onCancel}
      onConfirm={onConfirm}
    >
      {Object.entries(facts).map(([icon, fact]) => (
        <IconText key={icon} icon={icon} iconColor={colors.primary} color="textPrimary">
          {fact}
        </IconText>
      ))}
    </Dialog>
  );
}

export default SharingDisclosureDialog;
