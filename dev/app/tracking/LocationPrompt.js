import Dialog from '../../../src/components/common/Dialog.js';

/** Stands in for the system's permission prompt. `onClose` receives 'granted' or 'denied'. */
function LocationPrompt({ onClose }) {
  return (
    <Dialog
      title="Allow Amblepaw to use this device’s location?"
      message="In the browser, the position is that of a simulated walker."
      cancelLabel="Don’t allow"
      confirmLabel="Allow"
      onCancel={() => onClose('denied')}
      onConfirm={() => onClose('granted')}
    />
  );
}

export default LocationPrompt;
